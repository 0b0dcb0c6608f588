import { isPublicAddress, isSameSubnet } from '@/link/addresses';

test.each([
  ['192.168.1.1', '192.168.1.254', true],
  ['192.168.1.20', '192.168.2.20', false],
  ['192.168.1.20', '192.168.10.20', false],
  ['192.168.1.20', '192.168.1', false],
  ['', '', false],
])('isSameSubnet(%j, %j) is %s', (firstHost, secondHost, expected) => {
  expect(isSameSubnet(firstHost, secondHost)).toBe(expected);
});

test.each(['8.8.8.8', '172.15.255.255', '172.32.0.1', '192.169.0.1', '203.0.113.9'])('%s is public', (host) => {
  expect(isPublicAddress(host)).toBe(true);
});

test.each(['10.0.0.1', '172.20.10.2', '192.168.1.20', '127.0.0.1', '169.254.3.4', '100.64.0.1', '8.8.8'])(
  '%s is not public',
  (host) => {
    expect(isPublicAddress(host)).toBe(false);
  },
);
