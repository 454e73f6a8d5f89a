// A closed page does no work.
export {}
