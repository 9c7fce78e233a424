import { defineWords } from './lexicon';

/** Frequent words of other Latin-script languages that are neither English nor names of foods. */
export const FOREIGN_WORDS = defineWords(`
il, lo, gli, le, la, un, una, uno, di, del, della, dei, delle, da, dal, dalla, nel, nella, sul, sulla
al, alle, alla, ai, con, che, non, sono, ho, ha, devo, dobbiamo, e, ed, mi, ci, si, ogni, anche, dopo
prima, entro, ore, tra, fra, oggi, domani, stasera, ieri, mattina, sera, pomeriggio, settimana, mese
giorno, giorni, minuti, lunedi, martedi, mercoledi, giovedi, venerdi, sabato, domenica, comprare, compra
chiamare, chiama, pagare, paga, prendere, portare, pulire, fare, ritirare, prenotare, ricordami, lavare
ricordati, spesa, uova, pane, acqua, dentista, medico, bolletta, scuola, casa, compleanno, riunione
appuntamento, zucchero, burro, mele, detersivo, spazzatura, cena, pranzo, visita, chiavi
el, los, las, y, en, de, para, por, que, es, esta, tengo, hay, hoy, manana, comprar, llamar, pagar, cita
leche, huevos, lunes, martes, miercoles, jueves, viernes, domingo, recoger, limpiar, recuerdame
les, des, du, une, et, est, pour, avec, dans, chez, je, au, aux, sur, pas, demain, acheter, appeler
lait, oeufs, lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche, heures, rendez vous, dentiste
der, das, dem, und, ist, nicht, ein, eine, mit, fur, ich, zum, beim, uhr, morgen, heute, kaufen, milch
anrufen, eier, brot, termin, zahnarzt, montag, dienstag, mittwoch, donnerstag, freitag, samstag, sonntag
os, uma, nao, amanha, hoje, leite, ovos, ligar, het, een, niet, voor, naar, kopen, bellen, melk, uur
jutro, kupic, mleko, sie, nie, jest, och, att, ve, bir, icin, yarin, besok, beli, untuk, yang`);

/** Frequent English words that the languages above do not share. */
export const ENGLISH_WORDS = defineWords(`
the, and, of, to, for, with, from, at, is, are, was, it, my, our, we, you, that, this, some, or, not
on, by, about, today, tomorrow, tonight, every, next, need, buy, get, call, recipe, shopping, minutes`);
