const STATUS_CODES = {
  bad_request: 400,
  not_found: 404,
  unknown_place: 404,
  rate_limited: 429,
  internal_error: 500,
  forecast_failed: 502,
  forecast_timeout: 504,
};

/** Its message is sent and may be logged, so it never holds a position or a search. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: keyof typeof STATUS_CODES,
    message: string,
  ) {
    super(message);
    this.statusCode = STATUS_CODES[code];
  }
}
