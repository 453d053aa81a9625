// In a browser, role="alert" does the announcing.
export function announce() {}

// A page cannot tell, and react-native-web always answers yes.
export function watchScreenReader() {}
