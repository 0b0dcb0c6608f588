from unittest.mock import patch

from phone_motion_tracker.blender import server_panels, server_runtime

from .network.socket_clients import create_hello
from .panel_fixture import draw_panel, get_text
from .running_addon_fixture import RunningAddonTestCase, operators


def get_button_labels(layout):
    operator_ids = [arguments[0] for name, arguments, _ in layout.mock_calls if name.endswith("operator")]
    return [getattr(operators, operator_id.split(".")[1]).get_rna_type().name for operator_id in operator_ids]


class ServerPanelTest(RunningAddonTestCase):
    def test_offers_start_while_stopped(self):
        operators.stop_server()

        self.assertEqual(get_button_labels(draw_panel(server_panels.PHONE_MOTION_TRACKER_PT_main)), ["Start Server"])

    def test_offers_allow_and_deny_for_a_new_phone(self):
        self.create_client().request(create_hello(deviceName="撮影用"))

        layout = draw_panel(server_panels.PHONE_MOTION_TRACKER_PT_main)

        self.assertIn("撮影用\n127.0.0.1", get_text(layout))
        self.assertEqual(get_button_labels(layout), ["Stop Server", "Allow", "Deny"])

    def test_names_the_phone_that_has_control(self):
        self.connect_controlling_client()

        self.assertIn("iPhone\nLive", get_text(draw_panel(server_panels.PHONE_MOTION_TRACKER_PT_main)))

    def test_names_an_unreadable_device_file(self):
        server_runtime.get_device_store().path.write_text("{")

        self.start_server()

        self.assertIn("devices.json can't be read", get_text(draw_panel(server_panels.PHONE_MOTION_TRACKER_PT_main)))

    def test_offers_forget_for_a_remembered_phone_and_allow_for_a_denied_one(self):
        self.connect_controlling_client()
        self.create_client().request(create_hello("token-b"))
        operators.deny_device()

        layout = draw_panel(server_panels.PHONE_MOTION_TRACKER_PT_devices)

        self.assertEqual(get_button_labels(layout), ["Forget", "Allow"])

    def test_the_code_in_the_qr_link_pairs_a_phone(self):
        with patch.object(server_panels, "get_qr_icon_id", wraps=server_panels.get_qr_icon_id) as get_qr_icon_id:
            draw_panel(server_panels.PHONE_MOTION_TRACKER_PT_pairing)
        _, code = get_qr_icon_id.call_args.args[0].split("&code=")

        reply = self.create_client().request(create_hello(pairingCode=code))

        self.assertEqual(reply["t"], "hello_ack")
