// A closed tab runs nothing. Its outbox is sent when the app is next opened.
export {};
