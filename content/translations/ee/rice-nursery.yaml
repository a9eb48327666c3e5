title:
  fr: La pépinière
  text: Pépinière la
  status: draft
s1:
  fr: Des plants longs, minces et jaunes reprennent mal dans le champ.
  text: Mɔluvi siwo didi, le lɛe hewɔ aŋgbaɖiɖi la metsina nyuie le agblea me o.
  status: draft
s2:
  fr: Ils font peu de tiges, donc peu de sacs.
  text: Wotoa ati ʋɛ aɖewo ko, eya ta kotoku ʋɛ aɖewo koe wonana.
  status: draft
s3:
  fr: Tout commence à la pépinière, le petit carré où vous élevez les plants.
  text: Nu sia nu dzea egɔme le pépinière me; eyae nye teƒe sue si nèléa be na mɔluviawo le.
  status: draft
s4:
  fr: Une bonne pépinière économise la semence, donc votre argent.
  text: Pépinière nyui nana nuku megblẽna dzodzro o, eya ta wò ga hã megblẽna o.
  status: draft
s34:
  fr: Par exemple, 10 kg de semence valaient 5 500 francs en 2023.
  text: Le kpɔɖeŋu me, nuku kg 10 xɔ franc 5 500 le ƒe 2023 me.
  status: draft
s5:
  fr: La pépinière sert en bas-fond et en irrigué, pas sur le plateau.
  text: Wozãa pépinière le bali me kple agble si me wokplɔa tsi yina me, ke menye le anyigba kɔkɔ dzi o.
  status: draft
s35:
  fr: Un carré de 10 grands pas de côté fait 100 m².
  text: Teƒe dzogoe ene si ƒe axa ɖe sia ɖe nye afɔɖeɖe gã 10 la nye m² 100.
  status: draft
s6:
  fr: Pour 100 m² de champ, prévoyez 400 g de semence sur 5 m² de pépinière.
  text: Na agble m² 100 la, ɖo nuku g 400 ɖi na pépinière m² 5.
  status: draft
s7:
  fr: Pour un hectare, cela fait 40 kg sur 500 m².
  text: Na hectare ɖeka la, enye kg 40 le m² 500 dzi.
  status: draft
s36:
  fr: Pesez la semence une fois, dans une boîte qui servira de mesure.
  text: Da nukua zi ɖeka le nugoe si nànɔ zazãm anɔ edzidzem la me.
  status: draft
s8:
  fr: Choisissez une place au soleil, près de l'eau, protégée des crues et des animaux.
  text: Tia teƒe si le ŋdɔ me, te ɖe tsi ŋu, afi si tsiɖɔɖɔ kple lãwo mate ŋu aɖo o.
  status: draft
s9:
  fr: Changez de place à chaque campagne, pour éviter les maladies.
  text: Ɖɔli teƒea le agbledeɣi ɖe sia ɖe me, be nàƒo asa na dɔlélewo.
  status: draft
s10:
  fr: Faites des planches, des bandes de terre larges de 1 m, soit un grand pas.
  text: Wɔ kpowo, si nye anyigba ƒe akpa didi siwo keke mita 1, si nye afɔɖeɖe gã ɖeka.
  status: draft
s11:
  fr: Surélevez-les de 5 cm, soit trois doigts, et ajoutez du compost, du fumier bien pourri.
  text: Kɔ wo ɖe dzi cm 5, si nye asibidɛ etɔ̃, eye nàde compost, si nye lãwo ƒe mi si ƒaƒã nyuie la wo me.
  status: draft
s12:
  fr: Remplissez un sac à moitié avec votre semence triée.
  text: Kɔ wò nuku si me nètia la ɖe kotoku me wòaɖo afã.
  status: draft
s13:
  fr: Trempez-le 24 heures, en changeant l'eau toutes les 6 heures.
  text: Dee tsi me gaƒoƒo 24, eye nàɖɔli tsia le gaƒoƒo 6 ɖe sia ɖe megbe.
  status: draft
s14:
  fr: Égouttez-le, puis gardez-le couvert à l'ombre pendant encore un jour.
  text: Na tsia natsyɔ le eme, eye nàtsyɔ nu edzi le vɔvɔli te ŋkeke ɖeka bubu.
  status: draft
s15:
  fr: Semez dès qu'une petite pointe blanche sort des grains.
  text: Ƒã kuawo ne nu ɣi sue aɖe do le wo me ko.
  status: draft
s16:
  fr: Un germe trop long se casse.
  text: Ne nu si mie la didi akpa la, eŋena.
  status: draft
s17:
  fr: Répartissez les grains sur la boue, en laissant de la place entre eux.
  text: Kaka kuawo ɖe ba la dzi, eye nàgblẽ teƒe ɖe wo dome.
  status: draft
s18:
  fr: Des plants trop serrés deviennent minces et faibles.
  text: Mɔluvi siwo xaxa akpa la nɔa lɛe, eye wogbɔdzɔna.
  status: draft
s19:
  fr: Les premiers jours, gardez la planche mouillée, sans la noyer.
  text: Le ŋkeke gbãtɔawo me la, na kpoa nanɔ tsi ƒom, gake tsi meganyrɔe o.
  status: draft
s20:
  fr: À partir du cinquième jour, laissez monter 2 cm d'eau, l'épaisseur d'un doigt.
  text: Tso ŋkeke atɔ̃lia dzi la, na tsia nakɔ cm 2, si nye asibidɛ ɖeka ƒe titrime.
  status: draft
s21:
  fr: Les plants sont prêts 14 à 21 jours après le semis.
  text: Mɔluviawo sɔa gbe ŋkeke 14 va ɖo 21 le esi woƒã wo megbe.
  status: draft
s22:
  fr: Mouillez bien la planche, puis soulevez-les par-dessous, avec leur boue.
  text: De tsi kpoa nyuie, eye nàkɔ wo tso egɔme, kple woƒe ba.
  status: draft
s23:
  fr: Ne frappez pas les racines pour les nettoyer.
  text: Mègaƒo keawo be wo ŋu nakɔ o.
  status: draft
s24:
  fr: L'erreur, c'est de semer la pépinière sans savoir quand le champ sera prêt.
  text: Vodadaa enye be woaƒã nu ɖe pépinière me evɔ womenya ɣeyiɣi si agblea asɔ gbe o.
  status: draft
s25:
  fr: Les plants vieillissent en attendant, et la récolte baisse.
  text: Mɔluviawo tsina akpa esime wole lalam, eye nuŋeŋe dzi ɖena kpɔtɔna.
  status: draft
s26:
  fr: Si la pluie est incertaine, semez en deux fois, à 10 jours d'écart.
  text: Ne mèka ɖe tsidzadza dzi o la, ƒã nu zi eve, ŋkeke 10 nanɔ wo dome.
  status: draft
s27:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s28:
  fr: Trempez un jour, puis laissez germer un jour à l'ombre.
  text: De nukua tsi me ŋkeke ɖeka, eye nàna wòamie ŋkeke ɖeka le vɔvɔli te.
  status: draft
s29:
  fr: Semez sans serrer, en plein soleil.
  text: Ƒã nu ɖe ŋdɔ me, eye mègana woaxaxa o.
  status: draft
s30:
  fr: Sortez les plants entre 14 et 21 jours après le semis.
  text: Ho mɔluviawo le ŋkeke 14 kple 21 dome le esi nèƒã wo megbe.
  status: draft
s31:
  fr: Comptez combien de carrés de 100 m² contient votre champ.
  text: Xlẽ teƒe dzogoe ene m² 100 nenie le wò agblea me hã.
  status: draft
s32:
  fr: Pour chacun, tracez une planche d'un grand pas sur 5 grands pas.
  text: Na wo dometɔ ɖe sia ɖe la, ta kpo si keke afɔɖeɖe gã ɖeka, eye wòdidi afɔɖeɖe gã 5.
  status: draft
s33:
  fr: Le jour du semis, notez la date dans l'application.
  text: Gbe si nàƒã nu la, ŋlɔ ŋkekea ɖe application la me.
  status: draft
q1.prompt:
  fr: Vous cherchez une place pour la pépinière. Laquelle prenez-vous ?
  text: Èle teƒe dim na pépinière la. Kae nàtia?
  status: draft
q1.a:
  fr: À l'ombre d'un grand manguier.
  text: Le maŋgoti gã aɖe ƒe vɔvɔli te.
  status: draft
q1.b:
  fr: Au soleil, près de l'eau.
  text: Le ŋdɔ me, le tsi gbɔ.
  status: draft
q1.c:
  fr: Dans le passage de la crue.
  text: Le afi si tsiɖɔɖɔ tona.
  status: draft
q1.explanation:
  fr: Le soleil donne des plants solides, et l'eau proche facilite l'arrosage.
  text: Ŋdɔ nana mɔluviawo sẽna, eye ne tsi te ɖe afi ma ŋu la, tsidede nɔa bɔbɔe.
  status: draft
q2.prompt:
  fr: Vous ouvrez votre sac de semence trempée. Quels grains sont juste prêts à semer ?
  text: Èʋu wò nuku si nède tsi me ƒe kotoku nu. Ku kawoe sɔ gbe tututu be woaƒã?
  status: draft
q2.a:
  fr: Ces grains.
  text: Ku siawo.
  status: draft
q2.b:
  fr: Ces grains.
  text: Ku siawo.
  status: draft
q2.c:
  fr: Ces grains.
  text: Ku siawo.
  status: draft
q2.explanation:
  fr: On sème dès la petite pointe blanche. Un germe long se casse.
  text: Woƒãa wo ne nu ɣi sue la do ko. Ne nu si mie la didi la, eŋena.
  status: draft
q3.prompt:
  fr: Votre semence a trempé 24 heures. Que faites-vous ensuite ?
  text: Wò nukua nɔ tsi me gaƒoƒo 24. Nu ka nàwɔ akplɔe ɖo?
  status: draft
q3.a:
  fr: Je la sèche au soleil.
  text: Masiae ɖe ŋdɔ me.
  status: draft
q3.b:
  fr: Je la laisse encore dans l'eau.
  text: Magblẽe ɖe tsia me kokoko.
  status: draft
q3.c:
  fr: Je l'égoutte et la couvre à l'ombre.
  text: Mana tsia natsyɔ le eme, eye matsyɔ nu edzi le vɔvɔli te.
  status: draft
q3.explanation:
  fr: Égouttés et couverts, les grains germent en un jour environ.
  text: Ne tsia tsyɔ eye wotsyɔ nu kuawo dzi la, womiena le abe ŋkeke ɖeka ene me.
  status: draft
q4.prompt:
  fr: À quel âge les plants sont-ils prêts pour le champ ?
  text: Ɣeyiɣi didi kae mɔluviawo xɔna hafi sɔa gbe na agblea?
  status: draft
q4.a:
  fr: À un mois et demi environ.
  text: Abe ɣleti ɖeka kple afã ene.
  status: draft
q4.b:
  fr: À 2 ou 3 semaines.
  text: Kɔsiɖa 2 alo 3.
  status: draft
q4.c:
  fr: À 2 mois.
  text: Ɣleti 2.
  status: draft
q4.explanation:
  fr: Après 21 jours, les plants vieillissent et donnent moins de grains.
  text: Le ŋkeke 21 megbe la, mɔluviawo tsina akpa, eye ku siwo wonana dzi ɖena kpɔtɔna.
  status: draft
q5.prompt:
  fr: Vous allez sortir les plants, et la planche est sèche. Que faites-vous ?
  text: Èle mɔluviawo ho ge, eye kpoa ƒu. Nu ka nàwɔ?
  status: draft
q5.a:
  fr: Je tire fort sur les feuilles.
  text: Mahe aŋgbawo sesĩe.
  status: draft
q5.b:
  fr: J'arrache, puis je frappe les racines.
  text: Maho wo, eye maƒo keawo.
  status: draft
q5.c:
  fr: Je la mouille d'abord.
  text: Made tsii gbã.
  status: draft
q5.explanation:
  fr: Dans la boue, les racines sortent sans se casser.
  text: Le ba me la, keawo dona, eye womelãna o.
  status: draft
q6.prompt:
  fr: Vous avez semé la pépinière hier. Comment gardez-vous la planche ?
  text: Èƒã nu ɖe pépinière me etsɔ si va yi. Aleke nàna kpoa nanɔ?
  status: draft
q6.a:
  fr: Mouillée, sans eau par-dessus.
  text: Wòaƒo tsi, gake tsi naganɔ edzi o.
  status: draft
q6.b:
  fr: Sous une main d'eau.
  text: Wòanɔ tsi asiƒome ɖeka te.
  status: draft
q6.c:
  fr: Bien sèche en surface.
  text: Edzi naƒu nyuie.
  status: draft
q6.explanation:
  fr: Les germes ont besoin d'humidité, mais trop d'eau les noie.
  text: Ku siwo le miemiem la hiã tsi, gake tsi si sɔ gbɔ akpa nyrɔa wo.
  status: draft
q7.prompt:
  fr: Vos plants sont très serrés, minces et faibles. Que changerez-vous la prochaine fois ?
  text: Wò mɔluviawo xaxa ŋutɔ, wole lɛe, eye wogbɔdzɔ. Nu ka nàtrɔ ɣebubuɣi?
  status: draft
q7.a:
  fr: Je sèmerai à l'ombre.
  text: Maƒã nu ɖe vɔvɔli te.
  status: draft
q7.b:
  fr: Je mettrai davantage de semence.
  text: Maƒã nuku geɖe wu.
  status: draft
q7.c:
  fr: J'espacerai plus les grains.
  text: Mana kuawo dome naʋu wu.
  status: draft
q7.explanation:
  fr: Avec de la place, chaque plant reçoit sa lumière et devient solide.
  text: Ne teƒe li la, mɔluvi ɖe sia ɖe kpɔa kekeli, eye wòsẽna.
  status: draft
q8.prompt:
  fr: Votre semence trempe dans un tonneau depuis 6 heures. Que faites-vous ?
  text: Wò nukua le tsi me le tonneau me gaƒoƒo 6 enye esia. Nu ka nàwɔ?
  status: draft
q8.a:
  fr: Je la sème aussitôt.
  text: Maƒãe enumake.
  status: draft
q8.b:
  fr: Je change l'eau du tonneau.
  text: Maɖɔli tonneau la me tsi.
  status: draft
q8.c:
  fr: Je garde la même eau jusqu'à demain.
  text: Magblẽ tsi ma ke ɖe eme va se ɖe etsɔ.
  status: draft
q8.explanation:
  fr: Une eau qui reste se gâte et étouffe les grains.
  text: Tsi si nɔ anyi didi la gblẽna, eye wòtsia gbɔgbɔ na kuawo.
  status: draft
q9.prompt:
  fr: Une nouvelle campagne commence. Où faites-vous la pépinière ?
  text: Agbledeɣi yeye le egɔme dzem. Afi ka nàwɔ pépinière la ɖo?
  status: draft
q9.a:
  fr: À la même place que la dernière fois.
  text: Ɖe teƒe si mewɔe ɖo va yi la ke.
  status: draft
q9.b:
  fr: À une nouvelle place.
  text: Ɖe teƒe yeye.
  status: draft
q9.c:
  fr: Parmi les repousses du vieux riz.
  text: Ɖe mɔlu xoxo siwo gagbugbɔ to la dome.
  status: draft
q9.explanation:
  fr: Changer de place protège les jeunes plants des maladies.
  text: Teƒe ɖɔɖɔli kpɔa mɔluviawo ta tso dɔlélewo me.
  status: draft
q10.prompt:
  fr: Que vérifiez-vous avant de semer la pépinière ?
  text: Nu ka dzie nàka ɖo hafi aƒã nu ɖe pépinière me?
  status: draft
q10.a:
  fr: Que le champ sera prêt à temps.
  text: Be agblea asɔ gbe le ɣeyiɣia dzi.
  status: draft
q10.b:
  fr: Que la planche est sèche.
  text: Be kpoa ƒu.
  status: draft
q10.c:
  fr: Que les germes sont devenus bien longs.
  text: Be nu siwo mie la didi nyuie.
  status: draft
q10.explanation:
  fr: Si le champ est en retard, les plants vieillissent en pépinière.
  text: Ne agblea tsi megbe la, mɔluviawo tsina akpa le pépinière me.
  status: draft
alt.seedlings:
  fr: Un jeune plant de riz vert et trapu, avec une coche, à côté d'un plant long, mince et jaune, avec une croix.
  text: Mɔluvi gbemu kpui sesẽ, kple dzesi nyui, le mɔluvi didi si le lɛe hewɔ aŋgbaɖiɖi xa, kple atitsoga.
  status: draft
alt.bed-size:
  fr: Une petite planche marquée 5 m², avec un sachet de 400 g, reliée par une flèche à un casier marqué 100 m².
  text: Aŋutrɔ tso kpo sue si nye m² 5, kple kotokuvi g 400 gbɔ yi casier si nye m² 100 gbɔ.
  status: draft
alt.raised-bed:
  fr: Une planche de pépinière en plein soleil près de l'eau, cotée 1 m de large et 5 cm de haut.
  text: Pépinière ƒe kpo le ŋdɔ me le tsi gbɔ; ekeke mita 1, eye wòkɔ cm 5.
  status: draft
alt.soaking:
  fr: Trois étapes fléchées, un sac dans l'eau marqué 24 h, le sac couvert à l'ombre marqué 24 h, puis des grains à pointe blanche.
  text: "Afɔɖeɖe etɔ̃ kple aŋutrɔwo: kotoku le tsi me gaƒoƒo 24, wotsyɔ nu kotokua dzi le vɔvɔli te gaƒoƒo 24, emegbe nu ɣi do le kuawo me."
  status: draft
alt.density:
  fr: Deux planches vues de près, l'une aux grains espacés, avec une coche, l'autre aux grains entassés, avec une croix.
  text: "Kpo eve siwo wokpɔ tsitotsito: kuawo dome ʋu le ɖeka dzi, kple dzesi nyui; kuawo ƒo kɔ le evelia dzi, kple atitsoga."
  status: draft
alt.lifting:
  fr: Deux mains soulèvent de jeunes plants avec la boue de leurs racines, près des nombres 14 et 21.
  text: Asi eve le mɔluviwo kɔm kple ba si le woƒe kewo ŋu, le xexlẽme 14 kple 21 gbɔ.
  status: draft
alt.grains-tip:
  fr: Des grains de riz portant chacun une petite pointe blanche.
  text: Mɔlu ku siwo dometɔ ɖe sia ɖe me nu ɣi sue aɖe do le.
  status: draft
alt.grains-closed:
  fr: Des grains de riz fermés, sans aucune pointe.
  text: Mɔlu ku siwo nu tu, naneke medo le wo me o.
  status: draft
alt.grains-long:
  fr: Des grains de riz portant de longs germes emmêlés.
  text: Mɔlu ku siwo mie wodidi, eye woxatsa ɖe wo nɔewo ŋu.
  status: draft
alt.old-seedlings:
  fr: Une cultivatrice soucieuse devant une pépinière de plants trop hauts et jaunis, à côté d'un champ encore plein d'herbes, avec une croix.
  text: Nyɔnu agbledela si tsi dzi la le pépinière si ƒe mɔluviwo kɔ akpa hewɔ aŋgbaɖiɖi la ŋgɔ, le agble si me gbe gayɔ la xa, kple atitsoga.
  status: draft
