/** Input that the app will not take. Its message is written for the student and shown as it is. */
export class Refusal extends Error {}
