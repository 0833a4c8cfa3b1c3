import Toast from 'react-native-toast-message';

let currentToastId = 0;

function showToast(options) {
  const toastId = ++currentToastId;
  Toast.show(options);
  return () => {
    if (toastId === currentToastId) {
      Toast.hide();
    }
  };
}

export function showSuccessToast(message) {
  showToast({ type: 'success', text1: message, position: 'bottom', visibilityTime: 2500 });
}

/**
 * Shows an error. With an `action` (`{label, onPress}`) it stays until the user answers it.
 * Returns a function that hides this toast, unless another has replaced it.
 */
export function showErrorToast(message, { action } = {}) {
  return showToast({
    type: 'error',
    text1: message,
    position: 'top',
    autoHide: !action,
    visibilityTime: 6000,
    props: { action },
  });
}
