// Brings the app to the front when one of its notifications is tapped. It handles no requests.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then(([page]) => {
      if (!page) return self.clients.openWindow('/');
      page.postMessage(event.notification.data);
      return page.focus();
    }),
  );
});
