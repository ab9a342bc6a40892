/** Only a browser has ways out that the navigator cannot hold back: see the web twin. */
export function useBrowserExits(_unsaved: boolean): void {}
