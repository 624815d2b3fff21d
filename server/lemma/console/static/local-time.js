// The server does not know the editor's time zone.
const format = new Intl.DateTimeFormat('en', { dateStyle: 'medium', timeStyle: 'short' });

for (const element of document.querySelectorAll('time')) {
  element.textContent = format.format(new Date(element.dateTime));
}
