import { foldText, splitWords } from '../../utils/text';
import { createTerm } from '../vocabulary/lexicon';

// Plural and singular pairs. Italian has no safe suffix rule: "pesce" is not the plural of "pesca".
const IRREGULAR_PLURALS = `
  avocadoes:avocado brioches:brioche chilies:chili chillies:chilli halves:half knives:knife
  leaves:leaf loaves:loaf quiches:quiche scarves:scarf shelves:shelf
  albicocche:albicocca arance:arancia banane:banana birre:birra biscotti:biscotto
  bistecche:bistecca carciofi:carciofo carote:carota cetrioli:cetriolo cipolle:cipolla
  finocchi:finocchio formaggi:formaggio fragole:fragola funghi:fungo lampadine:lampadina
  limoni:limone mandarini:mandarino melanzane:melanzana mele:mela meloni:melone
  mozzarelle:mozzarella panini:panino patate:patata peperoni:peperone pere:pera pesche:pesca
  pizze:pizza pomodori:pomodoro porri:porro salsicce:salsiccia uova:uovo zucchine:zucchina`;

const SINGULARS = new Map(
  Array.from(IRREGULAR_PLURALS.matchAll(/(\w+):(\w+)/g), ([, plural, singular]) => [
    plural,
    singular,
  ]),
);

function getSingularKey(word: string): string {
  return createTerm(SINGULARS.get(word) ?? word).singular;
}

/**
 * Stricter than `getMatchKey`, whose stemming and sorting would merge "icing" with "ice" and
 * "milk chocolate" with "chocolate milk". The aisleOverrides table stores these keys.
 */
export function getProductKey(name: string): string {
  const foldedName = foldText(name);
  return splitWords(foldedName).map(getSingularKey).join(' ') || foldedName;
}
