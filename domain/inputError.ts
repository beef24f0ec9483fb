/** A fault in a file or setting that the operator can mend. It is shown without a stack trace. */
export class InputError extends Error {}
