"""Behaviour of Blender versions that the suite may not be running on."""

import signal
import unittest
from types import SimpleNamespace
from unittest.mock import patch

from phone_motion_tracker.blender import compatibility

from .running_addon_fixture import RunningAddonTestCase


class SlotTest(unittest.TestCase):
    def assign_slotted_action(self, slot_handles, slot_handle):
        """Return the handle of the assigned slot, or None."""
        action = SimpleNamespace(slots=[SimpleNamespace(handle=handle) for handle in slot_handles])
        animation_data = SimpleNamespace()
        with patch.object(compatibility, "_HAS_SLOTTED_ACTIONS", True):
            compatibility.assign_action(animation_data, action, slot_handle)
        return animation_data.action_slot and animation_data.action_slot.handle

    def test_restores_the_artists_slot(self):
        self.assertEqual(self.assign_slotted_action([7, 8], 8), 8)

    def test_restores_an_action_that_had_no_slot_assigned(self):
        self.assertIsNone(self.assign_slotted_action([7, 8], 0))

    def test_restores_an_action_that_was_stored_before_slots_existed(self):
        with patch.object(compatibility, "_HAS_SLOTTED_ACTIONS", False):
            slot_handle = compatibility.get_slot_handle(SimpleNamespace())

        self.assertEqual(self.assign_slotted_action([7], slot_handle), 7)


@unittest.skipUnless(hasattr(signal, "SIGPIPE"), "Windows has no SIGPIPE")
class SignalTest(RunningAddonTestCase):
    def test_ignores_sigpipe_if_blender_does_not(self):
        self.addCleanup(signal.signal, signal.SIGPIPE, signal.signal(signal.SIGPIPE, signal.SIG_DFL))

        self.start_server()

        self.assertEqual(signal.getsignal(signal.SIGPIPE), signal.SIG_IGN)
