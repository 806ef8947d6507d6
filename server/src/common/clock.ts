/** The only source of time for server rules. Its value is passed to SQL in place of `now()`. */
export abstract class Clock {
  abstract now(): Date;
}

export class SystemClock extends Clock {
  now(): Date {
    return new Date();
  }
}
