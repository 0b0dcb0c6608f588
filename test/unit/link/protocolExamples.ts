import examples from '../../../docs/protocol-examples.json';

/** Returns the last example of a message to the app, which is the one with the most fields. */
export function getExample(type: string): Record<string, unknown> {
  return { ...examples.toApp.findLast((example) => example.t === type) };
}
