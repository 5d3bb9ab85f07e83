export class TargetNotFoundError extends Error {}

export class UnreadableBookError extends Error {}
