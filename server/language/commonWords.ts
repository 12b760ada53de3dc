import type { Language } from "@twinleaf/core/languages";

/**
 * The commonest words of each language in Latin letters. Languages that are not ours but share
 * words with one are listed under null, so that they win on their own texts.
 */
export const COMMON_WORDS: [Language | null, string][] = [
  [
    "en",
    `the of and to in a is that for it as was with be by on not he she this are or his her from at
     which but have an they you were their has had been will would can there we its who what when
     than these also into about more if all may such should between i no do so our your how`,
  ],
  [
    "de",
    `der die und in den von zu das mit sich des auf für ist im dem nicht ein eine als auch es an
     werden aus er hat dass sie nach wird bei einer um am sind noch wie einem über einen so zum war
     haben nur oder aber vor zur bis durch wenn kann wir ich wurde diese sei eines was gibt also`,
  ],
  [
    "fr",
    `de la le et les des en un du une que est pour qui dans a par plus pas au sur ne se ce il sont
     avec ou son aux d l qu n à été cette mais nous elle ont ses leur ces être comme on y s je vous
     peut entre si sa où était c`,
  ],
  [
    "es",
    `de la que el en y a los del se las por un para con no una su al es lo como más o pero sus le ha
     si sin sobre este ya entre cuando esta ser son también fue había muy hasta desde está han hay
     puede porque donde ni según cada dos`,
  ],
  [
    "pt",
    `de a o que e do da em um para é com não uma os no se na por mais as dos como mas foi ao ele das
     tem à seu sua ou ser quando muito há nos já está também pelo pela até isso ela entre sem aos
     seus nas são foram pode sobre este esta cada porque eu`,
  ],
  [
    "id",
    `yang dan di itu dengan untuk tidak ini dari dalam akan pada juga saya ke karena tersebut bisa
     ada mereka lebih sudah atau oleh sebagai adalah bahwa dapat telah kami kita ia dia para secara
     saat seperti harus hanya setelah menjadi tetapi antara sebuah`,
  ],
  [
    null, // Italian
    `di e il la che in a per un è del non della le i si con una da dei al nel più sono delle alla
     come ma ha lo gli anche o se su nella degli questo essere ed ai l dell all tra dal`,
  ],
  [
    null, // Dutch and Afrikaans
    `de van het een en in is dat op te zijn voor met die niet aan er om ook als dan maar bij of uit
     door naar wordt worden deze hij was nie vir`,
  ],
  [
    null, // Catalan
    `de la i el que a en les els del per un una amb es no és al dels més com o ha va l d seva són
     aquest però també als`,
  ],
  [
    null, // Romanian
    `de și şi în a la cu pe din un o care este nu că se mai pentru să au al sau ca sunt fost prin`,
  ],
  [
    null, // Swedish, Danish and Norwegian
    `och og i att at det som en på är er av af för for med till til den har de inte ikke om ett et
     var men fra från så kan der`,
  ],
  [
    null, // Polish, Czech, Slovak and Croatian
    `a i w v u z na do to se się sa je nie že że o s od po za da su jest pro jak ale by`,
  ],
  [
    null, // Hungarian, Finnish, Estonian and Turkish
    `a az és hogy nem is egy ja on ei se että oli kui et ve bir bu da de için ile en o`,
  ],
  [
    null, // Latin
    `et in est non ut ad cum quod qui sed si de a quae ex per se esse sunt aut atque ab enim`,
  ],
];
