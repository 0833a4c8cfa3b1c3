const keysByFormControl = new WeakMap();

// A key needs to be unique among one user's requests, not secret.
function createIdempotencyKey() {
  const createRandomPart = () => Math.random().toString(36).slice(2);
  return `${Date.now().toString(36)}-${createRandomPart()}-${createRandomPart()}`;
}

/** Drops the key of the form that owns `control`, once that form describes another record. */
export function resetFormKey(control) {
  keysByFormControl.delete(control);
}

/**
 * Returns `{value, release}`: the key of a write, and a function to call once the server has
 * committed it. Until then the key is reused, because a refused request does not consume it.
 *
 * A `form` has one key whatever its values, shared by all its submit buttons. Without a form,
 * `keysByVariables` holds a key for each value of `variables`.
 */
export function acquireKey({ form, variables, keysByVariables }) {
  const [keys, owner] = form
    ? [keysByFormControl, form.control]
    : [keysByVariables, JSON.stringify(variables)];
  if (!keys.has(owner)) {
    keys.set(owner, createIdempotencyKey());
  }
  const value = keys.get(owner);
  return { value, release: () => keys.get(owner) === value && keys.delete(owner) };
}
