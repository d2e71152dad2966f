/** What was typed, or a message for the user that names what is wrong with it. */
export type Parsed<Value> = { value: Value; problem?: never } | { value?: never; problem: string };
