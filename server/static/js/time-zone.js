// Read by portal.middleware.BrowserTimeZoneMiddleware.
document.cookie = `time_zone=${Intl.DateTimeFormat().resolvedOptions().timeZone}; path=/; max-age=31536000; samesite=lax`;
