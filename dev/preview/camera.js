function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const [file] = input.files;
      const { name, type, size: byteCount } = file;
      const photo = { uri: URL.createObjectURL(file), name, type, file, byteCount };
      resolve({ status: 'picked', photo });
    };
    input.click();
  });
}

/** Both sources open the browser's file chooser. Open the page with `?camera=denied` for a refusal. */
export const camera = {
  takePhoto() {
    const status = new URLSearchParams(window.location.search).get('camera');
    return status ? Promise.resolve({ status }) : chooseFile();
  },
  choosePhoto: chooseFile,
};
