from .network.socket_clients import WebSocketClient
from .running_addon_fixture import RunningAddonTestCase


class BackgroundPreviewTest(RunningAddonTestCase):
    def test_reports_no_3d_view_in_background_mode(self):
        client = self.connect_controlling_client(WebSocketClient)

        client.run_command("start_preview", longSidePixels=960)

        self.assertEqual(client.receive(previewIssue="no_3d_view")["t"], "scene_state")
