// The reader knows only English, so the app's other language is matched by these word beginnings.
export const ITALIAN_MEDICAL_PREFIXES = `
  aerosol ambulatori analisi antibiotic antidolorific antinfiammatori antistaminic cardiolog chemio
  chirurg clinica collirio compressa dentist dermatolog dottor ecografi farmac febbre fisioterap
  ginecolog glicemia gocce iniezion insulina mammografi medic neurolog oculist oncolog ortoped ospedal
  pasticc pastigli pediatr pillol preliev psichiatr psicolog puntur radiografi refert risonanza
  sciropp suppost tachipirina terapi urolog vaccin
`
  .trim()
  .split(/\s+/);
