/** Only a browser can close a page over unsaved text: see the web twin. */
export function useUnloadWarning(_unsaved: boolean): void {}
