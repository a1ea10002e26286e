import { createMailUrl, createPhoneUrl } from '../../../src/domain/people/contactUrls';

test('createMailUrl separates recipients with commas', () => {
  expect(createMailUrl(['mei@example.com', 'sam@example.com'])).toBe('mailto:mei@example.com,sam@example.com');
});

test('createMailUrl encodes characters that would add a header or a recipient', () => {
  expect(createMailUrl(['a,b@example.com?bcc=c%40example.org'])).toBe(
    'mailto:a%2Cb@example.com%3Fbcc%3Dc%2540example.org',
  );
});

test.each([
  ['+1 (202) 555-0142', 'tel:+12025550142'],
  ['030/123.456', 'tel:030123456'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(0)20 7946 0000', 'tel:02079460000'],
  ['\u202a+1 202\u2011555\u20110142\u202c', 'tel:+12025550142'],
  ['202 555 0142 ext. 12', 'tel:2025550142,12'],
  ['202 555 0142 x12', 'tel:2025550142,12'],
  ['555?a=b#', 'tel:555%3Fa%3Db%23'],
])('createPhoneUrl converts %s to %s', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});
