import { isTrustedRequest } from './isTrustedRequest';

const host = 'localhost:8081';

describe('isTrustedRequest', () => {
  it("accepts a request from the preview's own page", () => {
    expect(isTrustedRequest({ host, origin: `http://${host}`, 'sec-fetch-site': 'same-origin' })).toBe(true);
  });

  it('accepts a link that opens the preview', () => {
    expect(isTrustedRequest({ host, 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'document' })).toBe(
      true,
    );
  });

  it('rejects a host that is not loopback', () => {
    expect(isTrustedRequest({ host: 'localhost.example.test:8081' })).toBe(false);
  });

  it('rejects an origin on another port', () => {
    expect(isTrustedRequest({ host, origin: 'http://localhost:3000' })).toBe(false);
  });

  it('rejects an image embedded by another site', () => {
    expect(isTrustedRequest({ host, 'sec-fetch-site': 'cross-site', 'sec-fetch-dest': 'image' })).toBe(false);
  });
});
