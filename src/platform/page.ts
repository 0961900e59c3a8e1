// A phone app has no page to prepare: its code and fonts are part of the app.
export {};
