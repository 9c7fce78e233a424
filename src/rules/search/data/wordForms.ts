/** Forms that the stemmer does not reduce. Each group is a base form followed by its variants. */
export const IRREGULAR_FORMS = `
child children, man men, woman women, mouse mice, louse lice, tooth teeth, foot feet, goose geese,
knife knives, wife wives, shelf shelves, loaf loaves, half halves, scarf scarves, calf calves,
elf elves, wolf wolves, thief thieves, hoof hooves, cactus cacti, fungus fungi, bus buses,
lens lenses, quiz quizzes, virus viruses, diagnose diagnosis, ski skis, tie tying, die dying dead,
begin began begun, bite bitten, bleed bled, blow blew blown, break broke broken, bring brought,
build built, burn burnt, buy bought, catch caught, choose chose chosen choice, come came, deal dealt,
dig dug, draw drew drawn, dream dreamt, drink drank drunk, drive drove driven, eat ate eaten,
fall fell fallen, feed fed, feel felt, fight fought, find found, fly flew flown flies,
forget forgot forgotten, freeze froze frozen, give gave given, grow grew grown, hang hung,
hear heard, hide hid hidden, hold held, keep kept, know knew known, lay laid, learn learnt,
leave left, lend lent, lose lost, make made, mean meant, meet met, mow mown mowed, pay paid,
ride rode ridden, ring rang rung, rise risen, run ran, say said, see saw seen, sell sold, send sent,
sew sewn, shake shook shaken, show shown, shrink shrank shrunk, sing sang sung, sit sat,
sleep slept asleep, sow sown, speak spoke spoken, spell spelt, spend spent, spill spilt, spin spun,
stand stood, steal stole stolen, stick stuck, sting stung, sweep swept, swell swollen,
swim swam swum, swing swung, take took taken, teach taught, tear tore torn, tell told,
think thought, throw threw thrown, try tried tries, wake woke woken, wear wore worn, win won,
write wrote written, colour color colors, favourite favorite favorites, grey gray, centre center,
neighbour neighbor neighbors, tyre tire tires, litre liter liters, licence license licenses,
cheque cheques, mould mold moldy mouldy, pyjamas pajamas, jewellery jewelry, yoghurt yogurt,
theatre theater, programme program, practise practice practices, lasagne lasagna, chilli chili
`;
