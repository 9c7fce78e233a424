/** English and Italian words that a query ignores. */
export const STOP_WORDS = `
a about after again ago all already also am an and another any anybody anyone anything anywhere are
arent around as at be because been before being both but by can cannot cant could couldnt did didnt
do does doesnt doing done dont down during each either else ever every everyone everything for from
get gets getting go goes going gone gonna got gotta gotten had hadnt has hasnt have havent having he
her here hers him his how hows i if im in into is isnt it its ive just let lets me might mine more
most much many must my myself no nor not now of off oh ok okay on once one ones only onto or other
our ours out over people please put really she should shall so some somebody someone something
somewhere still such than that thats the their theirs them then there theres these they thing things
this those though through till to too under until up upon us very was wasnt we went were weve what
whats whatever when whens where whereabouts wheres whether which while who whom whos whose why with
without wont would yes yet you your stuff
hey pls plz r u ur wat wen wer wot
ad agli ai al alla alle allo anche ancora abbiamo che chi ci ce col cosa cose da dal dalla degli dei
del dell della delle dello devo di dobbiamo dove e ed fare fatto gli ha hanno ho il l la le lo ma
messo mi mia mie miei mio nel nella nei non o qual quale quali quando quanto quanti questa questo si
sono su sul sulla un una uno
`;

/** Chinese and Japanese question words and particles. A query is split at each of them. */
export const CJK_STOP_WORDS = `
什么时候 什麼時候 为什么 為什麼 在哪里 在哪裡 在哪儿 是多少 有没有 怎么样 放在 哪里 哪裡 哪儿 哪个
多少 什么 什麼 怎么 怎麼 几点 我们 我們 请问 一下 哪 谁 誰 我 的 了 吗 嗎 呢 是 在
でしょうか ありますか でしたか ですか ました ますか いくら だっけ どこ いつ だれ なに なん です ます 何 私
`;
