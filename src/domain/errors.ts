/** A failure that the user can act on. `message` is technical; `userMessage` is what the screen shows. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

export class RecordNotFoundError extends UserFacingError {
  constructor(tableName: string, id: string) {
    super(
      `${tableName} has no record with id ${id}`,
      'This item is no longer here. It may have been deleted.',
    );
  }
}

export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.userMessage : fallbackMessage;
}
