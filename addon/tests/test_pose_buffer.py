import tracemalloc
import unittest

from phone_motion_tracker.network.messages import Pose
from phone_motion_tracker.recording.pose_buffer import PoseBuffer
from phone_motion_tracker.recording.resampling import resample_poses


def create_pose(sequence_number, timestamp_seconds=None, position=(0, 0, 0)):
    timestamp_seconds = sequence_number if timestamp_seconds is None else timestamp_seconds
    return Pose(sequence_number, timestamp_seconds, position, (0, 0, 0, 1))


def create_buffer(poses):
    buffer = PoseBuffer(first_sequence_number=10, start_timestamp_seconds=10)
    for pose in poses:
        buffer.add_pose(pose)
    return buffer


class PoseBufferTest(unittest.TestCase):
    def test_sorts_poses_and_drops_duplicates(self):
        buffer = create_buffer(map(create_pose, (12, 10, 12, 11)))

        self.assertEqual(buffer.get_series(None).timestamps_seconds.tolist(), [0, 1, 2])

    def test_drops_poses_before_the_first(self):
        self.assertIsNone(create_buffer(map(create_pose, (8, 9))).get_series(None))

    def test_finds_missing_ranges(self):
        cases = [
            ((10, 11, 12), 12, []),
            ((), 12, [(10, 12)]),
            ((11, 14, 20), 15, [(10, 10), (12, 13), (15, 15)]),
            ((), 5, []),
        ]
        for sequence_numbers, last_sequence_number, expected in cases:
            with self.subTest(sequence_numbers=sequence_numbers, last_sequence_number=last_sequence_number):
                buffer = create_buffer(map(create_pose, sequence_numbers))

                self.assertEqual(buffer.get_missing_ranges(last_sequence_number, max_range_count=60), expected)

    def test_limits_the_number_of_missing_ranges(self):
        buffer = create_buffer(map(create_pose, range(10, 1000, 2)))

        self.assertEqual(buffer.get_missing_ranges(999, max_range_count=2), [(11, 11), (13, 13)])

    def test_does_not_request_a_pose_past_the_time_limit_again(self):
        buffer = create_buffer([create_pose(10), create_pose(11, timestamp_seconds=5000)])

        self.assertEqual(buffer.get_missing_ranges(11, max_range_count=60), [])

    def test_ends_at_the_last_pose_despite_a_corrupt_timestamp(self):
        buffer = create_buffer([create_pose(10), create_pose(11, timestamp_seconds=900), create_pose(12)])

        self.assertEqual(buffer.get_series(None).timestamps_seconds.tolist(), [0, 2])

    def test_allocates_little_for_extreme_sequence_numbers_and_timestamps(self):
        tracemalloc.start()
        self.addCleanup(tracemalloc.stop)

        buffer = create_buffer([create_pose(10), create_pose(2**53 - 1), create_pose(11, 1e13), create_pose(12, -1e13)])
        buffer.get_missing_ranges(2**53 - 1, max_range_count=60)
        resample_poses(buffer.get_series(2**53 - 1), key_rate=120)

        self.assertLess(tracemalloc.get_traced_memory()[1], 2_000_000)

    def test_resamples_an_absent_position_as_the_previous_one(self):
        buffer = create_buffer([create_pose(10, position=(1, 2, 3)), create_pose(11, position=None)])

        keys = resample_poses(buffer.get_series(None), key_rate=2)

        self.assertEqual(keys.positions.tolist(), [[1, 2, 3]] * 3)
