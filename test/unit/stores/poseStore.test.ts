import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { createLiveFixture } from './storeFixture';

const MEMORY_TEST_TIMEOUT_MS = 120_000;

function measureRetainedBytes() {
  // The flag defines `gc` only in contexts that are created after it is set.
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
  return process.memoryUsage().heapUsed;
}

test(
  '30 minutes of poses grow memory by under 5 MB after the first minute',
  async () => {
    const { connection, services } = await createLiveFixture();
    // The add-on shares this heap, so the poses must not reach it.
    services.sockets.dropFilter = ({ text }) => text.includes('"pose"');
    function streamPoses(durationSeconds) {
      for (let second = 0; second < durationSeconds; second++) {
        for (let index = 0; index < 60; index++) services.tracker.emitSample({ position: [index / 1000, 0, 0] });
        jest.advanceTimersByTime(1000);
      }
    }
    streamPoses(60);
    const initialBytes = measureRetainedBytes();

    streamPoses(29 * 60);

    expect(connection.statistics.posesPerSecond).toBe(60);
    expect(measureRetainedBytes() - initialBytes).toBeLessThan(5_000_000);
  },
  MEMORY_TEST_TIMEOUT_MS,
);
