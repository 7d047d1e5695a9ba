import { expect, it } from 'vitest';
import { formatAppLink, formatWebLink, parseJoinText } from './joinLink';

const onSiteNode = { nodeId: '0b0c6f0e-6a0f-4a4e-9d53-0c5e6b1f7a01', kind: 'onSite', url: 'http://192.168.1.20:3000' };
const cloudNode = { nodeId: '0b0c6f0e-6a0f-4a4e-9d53-0c5e6b1f7a02', kind: 'cloud', url: 'https://wimpel.example' };
const link = { code: 'ABCD2345EFGH', nodes: [onSiteNode, cloudNode] };

it.each([formatWebLink, formatAppLink])('reads the code and both nodes back from %o', (formatLink) => {
  expect(parseJoinText(formatLink(link))).toEqual(link);
});

it('puts the web link on the cloud node', () => {
  expect(new URL(formatWebLink(link)).origin).toBe(cloudNode.url);
});

it('puts the web link on the on-site node if there is no other', () => {
  expect(new URL(formatWebLink({ ...link, nodes: [onSiteNode] })).origin).toBe(onSiteNode.url);
});

it.each(['ABCD-2345-EFGH', ' abcd 2345 efgh '])('reads the typed code %j', (text) => {
  expect(parseJoinText(text)).toEqual({ code: link.code, nodes: [] });
});

it.each(['', 'ABCD', 'https://wimpel.example/menu'])('returns null for %j', (text) => {
  expect(parseJoinText(text)).toBeNull();
});

it('returns null for a node address that is not HTTP', () => {
  expect(parseJoinText(formatAppLink({ ...link, nodes: [{ ...cloudNode, url: 'ftp://wimpel.example' }] }))).toBeNull();
});
