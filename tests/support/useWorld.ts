import { beforeEach } from 'vitest';
import { startWorld, type World } from './world';

let shared: Promise<World> | undefined;

/**
 * The API tests' world, emptied before each test. Starting a database takes seconds,
 * so the files that one worker runs share it.
 */
export async function useWorld() {
  const world = await (shared ??= startWorld());
  beforeEach(() => world.reset());
  return world;
}
