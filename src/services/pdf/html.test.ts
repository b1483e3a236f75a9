import { html, renderMultilineText } from './html';

test('escapes interpolated text', () => {
  expect(html`<p>${`<b>"A" & 'B'`}</p>`.markup).toBe('<p>&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;</p>');
});

test('escapes the text of nested templates once', () => {
  const items = ['A&B', 'C'].map((text) => html`<i>${text}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><i>A&amp;B</i><i>C</i></p>');
});

test('renders zero but not null, undefined or false', () => {
  expect(html`${null}${undefined}${false}${0}`.markup).toBe('0');
});

test('keeps the line breaks of escaped text', () => {
  expect(renderMultilineText('<a>\r\nb').markup).toBe('&lt;a&gt;<br />b');
});

test('collapses consecutive blank lines', () => {
  expect(renderMultilineText(`a${'\n'.repeat(500)}b`).markup).toBe('a<br /><br />b');
});
