const numberFormats: Record<string, Intl.NumberFormat> = {};

export function formatNumberIn(language: string, value: number): string {
  numberFormats[language] ??= new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  return numberFormats[language].format(value);
}
