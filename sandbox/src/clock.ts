/** A clock that can be set forward or back, and runs on from there. */
export class MovableClock {
  #offset = 0;

  now = (): number => Date.now() + this.#offset;

  set(instant: number): void {
    this.#offset = instant - Date.now();
  }
}
