// A browser runs nothing while the app is closed. Phones use register.android.ts and register.ios.ts.
export {};
