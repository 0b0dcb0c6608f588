from .message_generator import EXAMPLES
from .server_fixture import BASE_HELLO, ServerTestCase
from .socket_clients import UdpClient, WebSocketClient, create_hello, create_pose


class AccessTest(ServerTestCase):
    def get_hello_outcome(self, hello):
        reply = self.create_client().request(hello)
        return reply.get("errorCode", reply["t"])

    def deny_device(self):
        self.get_hello_outcome(create_hello())
        device = self.get_pending_device()
        self.server.access.deny_device(device)
        return device

    def test_a_new_device_waits_for_approval(self):
        outcome = self.get_hello_outcome(create_hello(deviceName="撮影用 📱"))

        self.assertEqual(outcome, "approval_required")
        self.assertEqual(self.get_pending_device().name, "撮影用 📱")

    def test_an_unapproved_sender_learns_and_changes_nothing(self):
        for client_class in (UdpClient, WebSocketClient):
            with self.subTest(client_class.__name__):
                client = self.create_client(client_class)

                for example in EXAMPLES["toAddon"]:
                    if example["t"] != "hello":
                        client.send(example)
                client.send_bytes(b"{")

                self.assertEqual(client.request(create_hello())["of"], "hello")
                self.assertEqual(self.scene.mock_calls, [])

    def test_a_refused_websocket_is_accepted_after_approval(self):
        client = self.create_client(WebSocketClient)
        client.request(create_hello())

        self.server.access.approve_device(self.get_pending_device())

        self.assertEqual(client.request(create_hello())["t"], "hello_ack")

    def test_approving_a_token_does_not_approve_its_address(self):
        self.connect_client()

        for hello in (create_hello("token-b"), BASE_HELLO):
            self.assertEqual(self.get_hello_outcome(hello), "approval_required")

    def test_a_token_stays_approved_after_a_restart(self):
        self.connect_client()

        self.restart_server()

        self.assertEqual(self.get_hello_outcome(create_hello()), "hello_ack")

    def test_the_file_does_not_hold_the_token(self):
        self.connect_client(hello=create_hello("secret-token"))

        self.assertNotIn("secret-token", self.store_path.read_text())

    def test_an_address_is_approved_only_until_the_server_stops(self):
        self.connect_client(hello=BASE_HELLO)

        self.restart_server()

        self.assertEqual(self.get_hello_outcome(BASE_HELLO), "approval_required")

    def test_approval_works_when_the_file_is_unreadable(self):
        self.store_path.write_text("{")
        self.get_hello_outcome(create_hello())

        self.server.access.approve_device(self.get_pending_device())

        self.assertEqual(self.get_hello_outcome(create_hello()), "hello_ack")

    def test_a_denied_device_cannot_ask_again(self):
        self.deny_device()

        self.assertEqual(self.get_hello_outcome(create_hello()), "approval_denied")
        self.assertEqual(self.server.access.pending_devices, {})

    def test_a_denied_device_can_be_approved(self):
        self.server.access.approve_device(self.deny_device())

        self.assertEqual(self.get_hello_outcome(create_hello()), "hello_ack")

    def test_the_pairing_code_approves_a_device(self):
        hello = create_hello(pairingCode=self.server.access.pairing_code)

        self.assertEqual([self.get_hello_outcome(hello) for _ in range(2)], ["hello_ack"] * 2)

    def test_the_pairing_code_does_not_approve_a_second_device(self):
        code = self.server.access.pairing_code
        self.get_hello_outcome(create_hello(pairingCode=code))

        self.assertEqual(self.get_hello_outcome(create_hello("token-b", pairingCode=code)), "approval_required")

    def test_a_wrong_pairing_code_asks_for_approval(self):
        self.assertEqual(self.get_hello_outcome(create_hello(pairingCode="wröng")), "approval_required")

    def test_a_fifth_pending_device_is_refused(self):
        outcomes = [self.get_hello_outcome(create_hello(f"token-{index}")) for index in range(5)]

        self.assertEqual(outcomes, ["approval_required"] * 4 + ["limit_exceeded"])

    def test_an_abandoned_request_expires(self):
        self.get_hello_outcome(create_hello())

        self.advance_time(61)

        self.assertEqual(self.server.access.pending_devices, {})

    def test_a_probe_is_answered_without_a_request_for_approval(self):
        reply = self.create_client().request({"t": "hello", "protocolVersion": 3, "discoveryOnly": True})

        self.assertEqual((reply["t"], reply["host"], reply["port"]), ("announce", "127.0.0.1", self.port))
        self.assertEqual(self.server.access.pending_devices, {})

    def test_an_unapproved_address_gets_20_replies_a_second(self):
        approved_client, client = self.connect_client(), self.create_client()
        self.advance_time(1)

        for _ in range(30):
            client.send(create_hello("token-b"))
        approved_client.synchronize()
        client.poll()

        self.assertEqual(len(client.messages), 20)

    def test_poses_sent_to_a_restarted_server_do_not_use_up_the_limit_for_hello(self):
        self.connect_client()
        self.restart_server()
        client = self.create_client()

        for sequence_number in range(60):
            client.send(create_pose(sequence_number))

        self.assertEqual(client.request(create_hello())["t"], "hello_ack")
