title:
  fr: Choisir sa variété
  text: Mɔlu ƒomevi tiatia
  status: draft
s1:
  fr: Dans ce champ, une partie du riz est mûre et l'autre est encore verte.
  text: Le agble sia me la, mɔlua ƒe akpa ɖeka ɖi, eye akpa evelia gale gbemu.
  status: draft
s2:
  fr: Le cultivateur a semé du paddy du marché, c'est-à-dire du riz non décortiqué.
  text: Agbledela la ƒã paddy si tso asime, si nye mɔlu si ŋu womeɖe tsro le o.
  status: draft
s3:
  fr: Plusieurs variétés, plusieurs sortes de riz, y étaient mélangées.
  text: Ƒomevi geɖe, si nye mɔlu vovovowo, tsaka le eme.
  status: draft
s4:
  fr: Aucun jour de récolte ne convient à toutes.
  text: Nuŋeŋe ƒe ŋkeke aɖeke mesɔ na wo katã o.
  status: draft
s5:
  fr: Une bonne semence augmente la récolte, sans travail en plus.
  text: Nuku nyui nana nuŋeŋe dzina ɖe edzi, evɔ dɔ aɖeke mekpena ɖe eŋu o.
  status: draft
s6:
  fr: Là où vous récoltez 20 sacs, elle peut en ajouter 1 à 4.
  text: Le afi si nèxaa kotoku 20 le la, ate ŋu atsɔ 1 va ɖo 4 akpee.
  status: draft
s7:
  fr: Cela vaut pour le bas-fond, le périmètre irrigué et le plateau.
  text: Nenemae wòle le bali me, le agble si me wokplɔa tsi yina me kple le anyigba kɔkɔ dzi.
  status: draft
s8:
  fr: Demandez-vous d'abord combien de temps votre parcelle reste humide.
  text: Bia ɖokuiwò gbã be ɣeyiɣi didi kae yeƒe agblea nɔa tsi ƒom hã.
  status: draft
s9:
  fr: Le cycle, c'est le nombre de jours entre le semis et la récolte.
  text: Cycle enye ŋkeke siwo le gbe si woƒã nu kple nuŋeŋe dome ƒe xexlẽme.
  status: draft
s10:
  fr: Si l'eau part tôt, ou si vous semez tard, prenez un cycle court.
  text: Ne tsia dzona kaba, alo ne èƒã nu tsi megbe la, tia cycle kpui.
  status: draft
s11:
  fr: Pensez ensuite aux maladies de votre champ, puis au goût des acheteurs.
  text: Emegbe bu dɔléle siwo le wò agblea me ŋu, eye nàbu nu si nuƒlelawo lɔ̃ hã ŋu.
  status: draft
s12:
  fr: En bas-fond et en irrigué, vous pouvez prendre le riz parfumé IR 841.
  text: Le bali me kple agble si me wokplɔa tsi yina me la, àte ŋu atia mɔlu ʋeʋĩ IR 841.
  status: draft
s35:
  fr: Il mûrit environ 120 jours après le semis.
  text: Eɖina abe ŋkeke 120 ene le esi woƒãe megbe.
  status: draft
s13:
  fr: Le Jasmine 85 demande 130 jours, donc de l'eau plus longtemps.
  text: Jasmine 85 xɔa ŋkeke 130, eya ta ehiãa tsi ɣeyiɣi didi wu.
  status: draft
s14:
  fr: Sur le plateau, prenez un Nérica de plateau, mûr 90 à 100 jours après le semis.
  text: Le anyigba kɔkɔ dzi la, tia anyigba kɔkɔ dzi Nérica, si ɖina ŋkeke 90 va ɖo 100 le esi woƒãe megbe.
  status: draft
s33:
  fr: Les deux autres variétés y manqueraient d'eau.
  text: Tsi masu na ƒomevi eve bubuawo le afi ma o.
  status: draft
s15:
  fr: Achetez de la semence certifiée, c'est-à-dire contrôlée, dans un sac cousu avec son étiquette.
  text: Ƒle nuku certifiée, si nye esi wodo kpɔ, le kotoku si nu wotɔ me, kple eƒe nuŋutigbalẽ.
  status: draft
s34:
  fr: Par exemple, le kilo coûtait 550 francs en 2023.
  text: Le kpɔɖeŋu me, kilo ɖeka xɔ franc 550 le ƒe 2023 me.
  status: draft
s16:
  fr: Faites-vous lire le nom de la variété et la date.
  text: Na woaxlẽ ƒomevia ƒe ŋkɔ kple ŋkekea na wò.
  status: draft
s17:
  fr: Semez une seule variété par parcelle.
  text: Ƒã ƒomevi ɖeka ko ɖe agble ɖeka me.
  status: draft
s18:
  fr: Rachetez de la semence certifiée au moins une fois toutes les 3 récoltes.
  text: Gaƒle nuku certifiée zi ɖeka teti le nuŋeŋe 3 ɖe sia ɖe me.
  status: draft
s19:
  fr: Pour garder votre propre semence, marquez le coin le plus sain du champ.
  text: Be nàdzra wò ŋutɔ wò nuku ɖo la, de dzesi agblea ƒe akpa si le lãmesẽ me wu.
  status: draft
s20:
  fr: Arrachez-y les plants différents des autres.
  text: Ho mɔluvi siwo to vovo na bubuawo le afi ma.
  status: draft
s21:
  fr: Récoltez, battez et stockez à part le riz de ce coin.
  text: Xa akpa ma ƒe mɔlu, ƒoe, eye nàdzrae ɖo ɖe vovo.
  status: draft
s22:
  fr: "Si l'étiquette porte le mot hybride, ne ressemez pas votre récolte : les plants seraient inégaux."
  text: "Ne woŋlɔ hybride ɖe nuŋutigbalẽa dzi la, mègagbugbɔ mɔlu si nèxa la ƒã o: mɔluviawo masɔ o."
  status: draft
s23:
  fr: L'erreur, c'est de semer tout le champ avec une variété jamais essayée.
  text: Vodadaa enye be woaƒã ƒomevi si womete kpɔ kpɔ o la ɖe agble bliboa me.
  status: draft
s24:
  fr: Ce qui réussit ailleurs peut échouer chez vous.
  text: Nu si nyo le teƒe bubu ate ŋu ado kpo le gbɔwò.
  status: draft
s25:
  fr: Essayez-la d'abord dans un petit coin, à côté de votre riz habituel.
  text: Tee kpɔ gbã le teƒe sue aɖe, le mɔlu si nèƒãna ɖaa la xa.
  status: draft
s26:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s27:
  fr: Choisissez le cycle selon la durée de votre eau.
  text: Tia cycle la ɖe ale si wò tsia nɔa anyi didii nu.
  status: draft
s28:
  fr: Prenez une semence certifiée, avec son étiquette.
  text: Xɔ nuku certifiée, kple eƒe nuŋutigbalẽ.
  status: draft
s29:
  fr: Semez une seule variété par parcelle.
  text: Ƒã ƒomevi ɖeka ko ɖe agble ɖeka me.
  status: draft
s30:
  fr: Cette semaine, comptez les mois où votre parcelle reste humide.
  text: Le kɔsiɖa sia me la, xlẽ ɣleti siwo me wò agblea nɔa tsi ƒom le.
  status: draft
s31:
  fr: Demandez à deux acheteurs quel riz ils préfèrent.
  text: Bia nuƒlela eve be mɔlu kae wolɔ̃ wu hã.
  status: draft
s32:
  fr: Choisissez la variété qui convient à votre eau et à votre marché.
  text: Tia ƒomevi si sɔ na wò tsi kple wò asime.
  status: draft
q1.prompt:
  fr: Votre bas-fond sèche tôt chaque année. Quelle variété prenez-vous ?
  text: Wò balia ƒuna kaba ƒe sia ƒe. Ƒomevi kae nàtia?
  status: draft
q1.a:
  fr: Celle qui pousse le plus longtemps.
  text: Esi xɔa ɣeyiɣi didi wu hafi tsina.
  status: draft
q1.b:
  fr: Celle qui se vend le plus cher.
  text: Esi xɔa asi wu.
  status: draft
q1.c:
  fr: Celle à cycle court.
  text: Esi ƒe cycle le kpuie.
  status: draft
q1.explanation:
  fr: Un cycle court permet au riz de finir avant le manque d'eau.
  text: Cycle kpui nana mɔlua wua enu hafi tsia vɔna.
  status: draft
q2.prompt:
  fr: Votre champ est sur une terre haute, arrosée seulement par la pluie. Que semez-vous ?
  text: Wò agblea le teƒe si le dzi, afi si tsidzadza koe dea tsii. Nu ka nàƒã?
  status: draft
q2.a:
  fr: Un Nérica de plateau.
  text: Anyigba kɔkɔ dzi Nérica.
  status: draft
q2.b:
  fr: Du riz IR 841.
  text: Mɔlu IR 841.
  status: draft
q2.c:
  fr: Du Jasmine 85.
  text: Jasmine 85.
  status: draft
q2.explanation:
  fr: Les deux autres variétés demandent l'eau d'un bas-fond ou d'un canal.
  text: Ƒomevi eve bubuawo hiã bali alo tsimɔ me tsi.
  status: draft
q3.prompt:
  fr: Vous achetez de la semence certifiée. Quel sac prenez-vous ?
  text: Èle nuku certifiée ƒlem. Kotoku kae nàtsɔ?
  status: draft
q3.a:
  fr: Ce sac.
  text: Kotoku sia.
  status: draft
q3.b:
  fr: Ce sac.
  text: Kotoku sia.
  status: draft
q3.c:
  fr: Ce sac.
  text: Kotoku sia.
  status: draft
q3.explanation:
  fr: La semence certifiée se vend dans un sac cousu, avec son étiquette.
  text: Wodzraa nuku certifiée le kotoku si nu wotɔ me, kple eƒe nuŋutigbalẽ.
  status: draft
q4.prompt:
  fr: Un ami vous vante une nouvelle variété. Que faites-vous ?
  text: Xɔ̃wò aɖe le ƒomevi yeye aɖe kafum na wò. Nu ka nàwɔ?
  status: draft
q4.a:
  fr: Je la sème partout.
  text: Maƒãe ɖe afi sia afi.
  status: draft
q4.b:
  fr: Je l'essaie dans un petit coin.
  text: Matee kpɔ le teƒe sue aɖe.
  status: draft
q4.c:
  fr: Je la mélange à ma semence habituelle.
  text: Matsakae kple nuku si meƒãna ɖaa.
  status: draft
q4.explanation:
  fr: Un petit essai montre ce qu'elle vaut chez vous, sans risquer la récolte.
  text: Dodokpɔ sue fiaa ale si wònyoe le gbɔwò, eye medea wò nuŋeŋe afɔku me o.
  status: draft
q5.prompt:
  fr: Dans votre coin à semence, quelques plants sont bien plus hauts. Qu'en faites-vous ?
  text: Le akpa si nèɖo ɖi na nuku la, mɔluvi aɖewo kɔ wu bubuawo sãa. Nu ka nàtsɔ wo awɔ?
  status: draft
q5.a:
  fr: Je les récolte avec les autres.
  text: Maxa wo kple bubuawo.
  status: draft
q5.b:
  fr: Je les arrache.
  text: Maho wo.
  status: draft
q5.c:
  fr: Je leur donne plus d'engrais.
  text: Made aɖu geɖe wu na wo.
  status: draft
q5.explanation:
  fr: Ces plants différents mélangeraient votre prochaine semence.
  text: Mɔluvi siawo siwo to vovo la ana wò nuku si gbɔna la natsaka.
  status: draft
q6.prompt:
  fr: Des plants mûrs et des plants verts se mêlent partout dans votre champ. Pourquoi ?
  text: Mɔlu siwo ɖi kple esiwo le gbemu la tsaka le wò agblea me afi sia afi. Nu ka tae?
  status: draft
q6.a:
  fr: Le soleil était trop fort.
  text: Ŋdɔa nu sẽ akpa.
  status: draft
q6.b:
  fr: La semence mêlait plusieurs variétés.
  text: Ƒomevi geɖe tsaka le nukua me.
  status: draft
q6.c:
  fr: Le labour était trop profond.
  text: Woŋlɔ anyigba wòde to akpa.
  status: draft
q6.explanation:
  fr: Chaque variété mûrit à sa date. Le paddy du marché est souvent mélangé.
  text: Ƒomevi ɖe sia ɖe ɖina le eya ŋutɔ ƒe ŋkeke dzi. Asime paddy tsakana zi geɖe.
  status: draft
q7.prompt:
  fr: Qu'appelle-t-on le cycle du riz ?
  text: Nu kae woyɔna be mɔlu ƒe cycle?
  status: draft
q7.a:
  fr: Le temps de séchage.
  text: Ɣeyiɣi si wòxɔna hafi ƒuna.
  status: draft
q7.b:
  fr: Le temps entre deux apports d'engrais.
  text: Ɣeyiɣi si le aɖu dede eve dome.
  status: draft
q7.c:
  fr: Le temps du semis à la récolte.
  text: Ɣeyiɣi si tso gbe si woƒãe va ɖo nuŋeŋe.
  status: draft
q7.explanation:
  fr: Le cycle vous dit combien de temps le riz occupera votre champ.
  text: Cycle la gblɔa ɣeyiɣi didi si mɔlua anɔ wò agblea me la na wò.
  status: draft
q8.prompt:
  fr: Vous voulez garder de la semence. Où la prenez-vous ?
  text: Èdi be yeadzra nuku ɖo. Afi ka nàtsɔe le?
  status: draft
q8.a:
  fr: Dans le tas, après le battage.
  text: Le kɔa me, ne woƒo mɔlua vɔ.
  status: draft
q8.b:
  fr: Dans le coin le plus sain du champ.
  text: Le agblea ƒe akpa si le lãmesẽ me wu.
  status: draft
q8.c:
  fr: Dans les sacs invendus.
  text: Le kotoku siwo womedzra o me.
  status: draft
q8.explanation:
  fr: Un coin sain, récolté à part, donne une semence pure.
  text: Akpa si le lãmesẽ me, si woxa ɖe vovo la, naa nuku si metsaka o.
  status: draft
q9.prompt:
  fr: Que regardez-vous en premier pour choisir une variété ?
  text: Nu kae nàkpɔ gbã hafi atia ƒomevi aɖe?
  status: draft
q9.a:
  fr: La durée de l'eau.
  text: Ale si tsia nɔa anyi didii.
  status: draft
q9.b:
  fr: Le parfum du riz cuit.
  text: Mɔlu si woɖa ƒe ʋeʋẽ.
  status: draft
q9.c:
  fr: La hauteur de la paille.
  text: Mɔlua ƒe atiwo ƒe kɔkɔme.
  status: draft
q9.explanation:
  fr: Même un riz très demandé échoue si l'eau part trop tôt.
  text: Mɔlu si amewo dina vevie gɔ̃ hã doa kpo ne tsia dzo kaba akpa.
  status: draft
q10.prompt:
  fr: Combien de variétés semez-vous dans une même parcelle ?
  text: Ƒomevi nenie nàƒã ɖe agble ɖeka me?
  status: draft
q10.a:
  fr: Une seule variété.
  text: Ƒomevi ɖeka ko.
  status: draft
q10.b:
  fr: Deux, mélangées.
  text: Eve siwo wotsaka.
  status: draft
q10.c:
  fr: Trois, pour partager le risque.
  text: Etɔ̃, be mama afɔkua me.
  status: draft
q10.explanation:
  fr: Avec une seule variété, tout le champ mûrit en même temps.
  text: Ne ƒomevi ɖeka koe la, agble bliboa ɖina le ɣeyiɣi ɖeka me.
  status: draft
alt.mixed-field:
  fr: Une rizière mélangée, avec des plants hauts et bas, certains verts et d'autres déjà jaunes.
  text: "Mɔlugble si tsaka: mɔluvi kɔkɔwo kple kpuiwo, ɖewo le gbemu, eye bubuwo wɔ aŋgbaɖiɖi xoxo."
  status: draft
alt.extra-bags:
  fr: Deux piles de sacs de paddy, marquées 20 et 24, la plus grande près d'un sac de semence étiqueté.
  text: Paddy kotokuwo ƒe kɔ eve siwo ŋu woŋlɔ 20 kple 24 ɖo; gãtɔ le nuku kotoku si ŋu nuŋutigbalẽ le gbɔ.
  status: draft
alt.cycles:
  fr: Trois bandes de croissance du riz marquées 100, 120 et 130 sous une bande de pluie, la plus longue finissant sur un sol sec.
  text: Mɔlu ƒe tsitsi ƒe fli etɔ̃ siwo ŋu woŋlɔ 100, 120 kple 130 ɖo le tsidzadza te; esi didi wu la wu enu le anyigba ƒuƒui dzi.
  status: draft
alt.field-match:
  fr: À gauche, du riz sur un plateau sec, marqué 100, et à droite, du riz dans un bas-fond inondé, marqué 120.
  text: Le miãme la, mɔlu le anyigba kɔkɔ ƒuƒui dzi, kple xexlẽme 100; le ɖusime la, mɔlu le bali si me tsi xa ɖo me, kple xexlẽme 120.
  status: draft
alt.roguing:
  fr: Une cultivatrice arrache un plant plus haut que les autres dans un coin de rizière marqué par quatre piquets.
  text: Nyɔnu agbledela le mɔluvi si kɔ wu bubuawo hom le mɔlugble ƒe akpa si wode dzesii kple piquet ene me.
  status: draft
alt.trial-corner:
  fr: Une ferme vue d'en haut, avec cinq casiers du même vert et un petit casier d'essai plus clair, entouré de piquets.
  text: "Agble si wokpɔ tso dzi: casier atɔ̃ le gbemu sɔsɔe, eye piquet-wo ƒo xlã dodokpɔ ƒe casier sue si ƒe amadede kɔ wu."
  status: draft
alt.bag-open:
  fr: Un sac grand ouvert, avec un bol posé sur les grains.
  text: Kotoku si nu woʋu keŋ, eye bol le kuawo dzi.
  status: draft
alt.bag-tied:
  fr: Un sac noué avec une ficelle, sans étiquette.
  text: Kotoku si nu wobla kple ka, nuŋutigbalẽ mele eŋu o.
  status: draft
alt.bag-labelled:
  fr: Un sac fermé par une couture, avec une étiquette cousue.
  text: Kotoku si nu wotɔ, eye wotɔ nuŋutigbalẽ ɖe eŋu.
  status: draft
alt.reading-label:
  fr: Dans une boutique, un vendeur montre du doigt à une cultivatrice l'étiquette d'un sac de semence cousu, agrandie dans un rond.
  text: Le fiase me la, nudzrala le asi fiam nuku kotoku si nu wotɔ ƒe nuŋutigbalẽ na nyɔnu agbledela; woɖe nuŋutigbalẽa fia wòlolo le fli nogo me.
  status: draft
