/** A rule said no. The message is shown to the person as it is, and holds none of their text. */
export class Refusal extends Error {
  override name = 'Refusal';
}
