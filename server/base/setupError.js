/** Something that the person who starts the service can mend. Its message is printed as it is. */
export class SetupError extends Error {}
