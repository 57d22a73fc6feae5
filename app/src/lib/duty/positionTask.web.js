// A browser runs nothing once the page is closed: see locator.web.js.
