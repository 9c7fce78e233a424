import { defineWords } from './lexicon';

/** Makers whose name stands before a product. A brand that is a product by itself is in its aisle. */
export const BRANDS = defineWords(`
adidas, annies, bachelors, batchelors, bens, bertolli, bosch, cadbury, cadburys, campbells, clarks
colmans, crayola, daves, dolmio, ellas, heinz, hellmanns, hellmans, hersheys, hunts, jacobs, johnsons
jordans, kelloggs, kingsmill, kirkland, knorr, kraft, lays, levis, mccain, mcvities, motts, nairns
nestle, newmans, nike, pataks, philips, pillsbury, quaker, raos, richmond, robinsons, schweppes, sharwoods
smuckers, stouffers, thomas, tillamook, twinings, tyson, walkers, warburtons, welchs, youngs`);
