// What Hermes lacks, or may lack, so that using it fails here and not on a phone.
for (const name of ["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"])
  delete Intl[name];
for (const name of ["toSorted", "toReversed", "toSpliced"]) delete Array.prototype[name];
delete Object.groupBy;
delete AbortSignal.timeout;
