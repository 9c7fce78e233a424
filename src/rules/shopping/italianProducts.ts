import { splitEntries } from '../vocabulary/lexicon';
import { AISLES } from '../vocabulary/products';
import type { Aisle } from '../vocabulary/products';
import { getProductKey } from './productKey';

const ITALIAN_PRODUCTS: Record<Aisle, string> = {
  produce: `aglio, albicocche, ananas, anguria, arance, asparagi, banane, basilico, carciofi, carote
    cavolfiore, cavolo, cetrioli, ciliegie, cipolle, fagiolini, finocchi, fragole, frutta, funghi
    insalata, lamponi, lattuga, limoni, mandarini, melanzane, mele, meloni, mirtilli, patate
    peperoni, pere, pesche, pomodori, pomodorini, porri, prezzemolo, radicchio, rosmarino, rucola
    sedano, spinaci, uva, verdura, verdure, zucca, zucchine`,
  bakery: 'cornetti, focaccia, grissini, pancarre, pane, panini, piadina, piadine, torta',
  meat: `bistecche, bresaola, carne, cozze, gamberi, guanciale, macinato, maiale, manzo, merluzzo
    mortadella, pancetta, pesce, petto, pollo, prosciutto, salame, salmone, salsicce, speck
    tacchino, vitello, vongole, wurstel`,
  dairy: `burrata, burro, formaggi, gorgonzola, grana, latte, mascarpone, mozzarelle, panna
    parmigiano, pecorino, provola, ricotta, scamorza, stracchino, uova`,
  frozen: 'bastoncini, gelati, gelato, ghiaccio, ghiaccioli, piselli, surgelati',
  pantry: `aceto, cacao, capperi, ceci, cereali, dado, fagioli, farina, fette biscottate, lenticchie
    lievito, maionese, mais, marmellata, miele, olio, origano, pangrattato, passata, pelati, pepe
    polenta, pomodori pelati, riso, sale, senape, sugo, tonno, zucchero`,
  snacks: `arachidi, biscotti, caramelle, cioccolata, cioccolato, mandorle, merendine, noci
    patatine, taralli`,
  drinks: 'acqua, aranciata, birre, caffe, camomilla, spumante, succhi, succo, te, tisana, vino',
  baby: 'biberon, ciuccio, latte in polvere, omogeneizzati, pannolini, salviette',
  health: `assorbenti, bagnoschiuma, balsamo, cerotti, collutorio, crema solare, dentifricio
    deodorante, ibuprofene, lamette, paracetamolo, sapone, spazzolino`,
  household: `ammorbidente, batterie, candeggina, carta, detersivo, fazzoletti, lampadine, pellicola
    pile, sacchetti, sgrassatore, spugne, tovaglioli`,
  pets: 'cibo per cani, cibo per gatti, croccantini, lettiera',
  other: '',
};

// Built on first use, so that loading this module costs nothing at start-up.
let aislesByKey: Map<string, Aisle> | undefined;

/** The head of an Italian noun phrase comes first, so the longest known prefix decides. */
export function findItalianProductAisle(productKey: string): Aisle | null {
  aislesByKey ??= new Map(
    AISLES.flatMap((aisle) =>
      splitEntries(ITALIAN_PRODUCTS[aisle]).map((name) => [getProductKey(name), aisle] as const),
    ),
  );
  const words = productKey.split(' ');
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const aisle = aislesByKey.get(words.slice(0, wordCount).join(' '));
    if (aisle) return aisle;
  }
  return null;
}
