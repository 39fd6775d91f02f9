import { PAGE_NAMES, TEXTS_BY_LANGUAGE, type Language, type PageName } from './page-texts.ts';

/** The caller validates the address and the ids, so that none contains HTML syntax. */
interface PageOptions {
  name: PageName;
  language: Language;
  supportEmail: string | undefined;
  reportedIds: { world?: string; member?: string };
}

const STYLE_SHEET = `
:root { --ground: #f5f4ef; --text: #1b1d1a; --link: #25661f; }
@media (prefers-color-scheme: dark) { :root { --ground: #121412; --text: #eceee9; --link: #8fd683; } }
body { background: var(--ground); color: var(--text); font: 17px/1.5 system-ui; max-width: 38rem; margin: 1rem auto; padding: 0 1rem; overflow-wrap: anywhere; }
h1 { font-size: 1.75rem; line-height: 1.2; }
h2 { font-size: 1.15rem; margin: 1.75rem 0 0; }
p, ul, ol, li { margin: 0.5rem 0; }
ul, ol { padding-left: 1.25rem; }
a { color: var(--link); }
pre { white-space: pre-wrap; font-size: 0.85rem; }
header, nav { display: flex; flex-wrap: wrap; align-items: center; column-gap: 1.25rem; }
header { justify-content: space-between; }
nav { margin-top: 2rem; border-top: 1px solid #8886; }
header a, nav a { line-height: 44px; }`;

function renderContact({ language, supportEmail, reportedIds }: PageOptions): string {
  const texts = TEXTS_BY_LANGUAGE[language];
  const reference = Object.entries(reportedIds)
    .map(([kind, id]) => `${kind} ${id}`)
    .join('\r\n');
  const referenceHtml = reference && `<p>${texts.referenceIntro}</p><pre>${reference}</pre>`;
  if (supportEmail === undefined) return `<p>${texts.noAddress}</p>${referenceHtml}`;

  const subject = encodeURIComponent(texts.reportSubject);
  const mailFields = reference && `?subject=${subject}&amp;body=${encodeURIComponent(reference)}`;
  return `<p><a href="mailto:${supportEmail}${mailFields}">${supportEmail}</a></p>${referenceHtml}`;
}

export function renderPage(options: PageOptions): string {
  const { name, language, reportedIds } = options;
  const { pages, contactTitle } = TEXTS_BY_LANGUAGE[language];
  const otherLanguage = language === 'en' ? 'es' : 'en';
  const otherLanguageQuery = new URLSearchParams({ lang: otherLanguage, ...reportedIds });
  const pageLinks = PAGE_NAMES.filter((otherName) => otherName !== name).map(
    (otherName) => `<a href="/${otherName}?lang=${language}">${pages[otherName].title}</a>`,
  );
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>${pages[name].title} · Village Planner</title>
<style>${STYLE_SHEET}</style>
<header>
  <b>Village Planner</b>
  <a lang="${otherLanguage}" href="?${otherLanguageQuery.toString()}">${TEXTS_BY_LANGUAGE[otherLanguage].languageName}</a>
</header>
<main>
  <h1>${pages[name].title}</h1>
  ${pages[name].body}
  <h2>${contactTitle}</h2>
  ${renderContact(options)}
</main>
<nav>${pageLinks.join('')}</nav>
</html>`;
}
