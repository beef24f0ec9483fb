/** A page has one link: its own address. The code leaves it, so that a reload does not reuse it. */
export function watchLinks(onLink: (url: string) => void): void {
  const { href, pathname } = window.location;
  if (pathname.endsWith("/shortcut")) window.history.replaceState(null, "", "./");
  onLink(href);
}
