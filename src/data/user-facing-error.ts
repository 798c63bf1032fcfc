/** An expected refusal. Its message comes from `i18n/` and is shown to the user unchanged. */
export class UserFacingError extends Error {
  override readonly name = "UserFacingError";
}
