title:
  fr: Gérer l'eau
  text: Tsia dzi kpɔkpɔ
  status: draft
s1:
  fr: Beaucoup de cultivateurs croient que plus d'eau donne plus de riz.
  text: Agbledela geɖe xɔe se be ne tsi sɔ gbɔ wu la, mɔlu hã sɔa gbɔ wu.
  status: draft
s2:
  fr: Pourtant, un jeune riz noyé fait peu de tiges.
  text: Evɔ mɔlu fɛ̃ si tsi nyrɔ la toa ati ʋɛ aɖewo ko.
  status: draft
s3:
  fr: Il souffre dès que l'eau dépasse 10 cm, la largeur d'une main.
  text: Ekpea fu ne tsia kɔ wu cm 10, si nye asiƒome ɖeka.
  status: draft
s4:
  fr: Avec trop d'eau au début, le riz fait moins d'épis.
  text: Ne tsi sɔ gbɔ akpa le gɔmedzedzea me la, mɔlua ƒe tawo dzi ɖena kpɔtɔna.
  status: draft
s5:
  fr: S'il manque d'eau à la floraison, ses grains restent vides.
  text: Ne mekpɔ tsi esime wòle se ƒom o la, eƒe kuwo tsia ƒuƒlu.
  status: draft
s6:
  fr: Dans les deux cas, vous perdez des sacs.
  text: Le go eveawo siaa me la, kotokuwo buna ɖe wò.
  status: draft
s7:
  fr: En bas-fond et en irrigué, réglez donc l'eau selon l'âge du riz.
  text: Eya ta le bali me kple agble si me wokplɔa tsi yina me la, ɖo tsia ɖe ale si mɔlua tsii nu.
  status: draft
s8:
  fr: La première semaine après le repiquage, une boue bien mouillée suffit.
  text: Le kɔsiɖa gbãtɔ me le mɔluviawo dodo megbe la, ba si ƒo tsi nyuie ko sɔ.
  status: draft
s9:
  fr: Ensuite, gardez 3 à 5 cm d'eau, soit deux à trois doigts couchés.
  text: Emegbe na tsia nanɔ cm 3 va ɖo 5, si nye asibidɛ eve va ɖo etɔ̃ ƒe kekeme.
  status: draft
s10:
  fr: Après un semis direct, gardez le sol humide, sans l'inonder.
  text: Ne èƒã nu tẽe la, na anyigba nanɔ tsi ƒom, gake tsi megaxa ɖe edzi o.
  status: draft
s11:
  fr: Faites monter l'eau doucement quand les plants ont 3 feuilles.
  text: Na tsia nakɔ blewuu ne mɔluviawo to aŋgba 3.
  status: draft
s12:
  fr: L'épi se forme d'abord caché dans la tige, puis il sort et fleurit.
  text: Mɔlua ƒe ta dzɔna le eƒe atia me gbã le ɣaɣla; emegbe edona, eye wòƒoa se.
  status: draft
s13:
  fr: Pendant tout ce temps, gardez 5 cm d'eau, soit trois doigts.
  text: Le ɣeyiɣi sia katã me la, na tsia nanɔ cm 5, si nye asibidɛ etɔ̃.
  status: draft
s14:
  fr: Si l'eau est rare, servez d'abord les casiers en fleur.
  text: Ne tsi mebɔ o la, de tsi casier siwo me mɔlua le se ƒom le gbã.
  status: draft
s15:
  fr: Videz le casier environ 10 jours avant la récolte.
  text: Ɖe tsia le casier la me abe ŋkeke 10 ene do ŋgɔ na nuŋeŋe.
  status: draft
s16:
  fr: Videz un peu plus tôt en terre collante, un peu plus tard sur le sable.
  text: Ɖee kaba vie le anyi si léna ɖe nu ŋu me, eye nàɖee tsi megbe vie le ƒutake dzi.
  status: draft
s17:
  fr: Écrasez d'abord un grain entre vos doigts.
  text: Gbã la, fia ku ɖeka le wò asibidɛwo dome.
  status: draft
s18:
  fr: S'il en sort du lait, gardez encore l'eau.
  text: Ne notsi do tso eme la, na tsia naganɔ casier la me.
  status: draft
s19:
  fr: Dans un bas-fond sans canal, gardez votre eau tant que le riz en a besoin.
  text: Le bali si me tsimɔ mele o me la, lé wò tsia ɖe te zi ale si mɔlua hiãe.
  status: draft
s34:
  fr: Rien ne garantit la prochaine pluie.
  text: Kakaɖedzi aɖeke meli be tsi agadza o.
  status: draft
s20:
  fr: Après chaque orage, faites le tour des diguettes et bouchez les trous.
  text: Ɣesiaɣi si tsi gã dza vɔ la, zɔ ƒo xlã diguette-awo, eye nàxe doawo.
  status: draft
s21:
  fr: Sur le plateau, désherbez tôt, car les herbes boivent l'eau du riz.
  text: Le anyigba kɔkɔ dzi la, ŋlɔ gbe kaba, elabena gbewo noa mɔlua ƒe tsi.
  status: draft
s22:
  fr: Couvrez aussi le sol de paille, entre les lignes.
  text: Tsyɔ gbe ƒuƒu anyigba dzi hã, le fliawo dome.
  status: draft
s23:
  fr: Une erreur courante, c'est de laisser l'eau traverser le casier en emportant l'engrais.
  text: Vodada si bɔ ɖeka enye be woana tsi nasi to casier la me akplɔ aɖua adzoe.
  status: draft
s24:
  fr: "Une autre, c'est d'y travailler pieds nus : cette eau peut donner une maladie, la bilharziose."
  text: "Bubue nye be woawɔ dɔ le eme afɔ ƒuƒlu: tsi sia ate ŋu ana dɔléle si woyɔna be bilharziose."
  status: draft
s25:
  fr: Portez des bottes et ne buvez jamais l'eau du champ.
  text: Do bottes, eye mègano agblea me tsi gbeɖe o.
  status: draft
s26:
  fr: S'il y a du sang dans vos urines, allez au centre de santé.
  text: Ne ʋu le wò aɖuɖɔ me la, yi kɔdzi.
  status: draft
s27:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s28:
  fr: En bas-fond et en irrigué, deux à trois doigts d'eau suffisent.
  text: Le bali me kple agble si me wokplɔa tsi yina me la, tsi asibidɛ eve va ɖo etɔ̃ sɔ.
  status: draft
s29:
  fr: Ne le laissez jamais avoir soif à la floraison.
  text: Mègana tsikɔ nawu mɔlua gbeɖe ne ele se ƒom o.
  status: draft
s30:
  fr: Videz le casier environ 10 jours avant la récolte.
  text: Ɖe tsia le casier la me abe ŋkeke 10 ene do ŋgɔ na nuŋeŋe.
  status: draft
s31:
  fr: Plantez un piquet dans un casier, avec une entaille à trois doigts du sol.
  text: Tu piquet ɖe casier ɖeka me, eye nàsi dzesi ɖe eŋu asibidɛ etɔ̃ tso anyigba.
  status: draft
s32:
  fr: Regardez-le deux fois par semaine, et réglez l'eau.
  text: Kpɔe zi eve le kɔsiɖa ɖe sia ɖe me, eye nàɖo tsia ɖe enu.
  status: draft
s33:
  fr: Sur le plateau, comptez les jours de pluie avec des cailloux.
  text: Le anyigba kɔkɔ dzi la, tsɔ kpekuwo xlẽ ŋkeke siwo dzi tsi dza le.
  status: draft
q1.prompt:
  fr: Votre riz est repiqué depuis 3 semaines. Quel casier a la bonne hauteur d'eau ?
  text: Èdo wò mɔluviawo kɔsiɖa 3 enye esia. Casier ka mee tsia ƒe kɔkɔme sɔ le?
  status: draft
q1.a:
  fr: Ce casier.
  text: Casier sia.
  status: draft
q1.b:
  fr: Ce casier.
  text: Casier sia.
  status: draft
q1.c:
  fr: Ce casier.
  text: Casier sia.
  status: draft
q1.explanation:
  fr: Deux à trois doigts d'eau suffisent pour faire beaucoup de tiges.
  text: Tsi asibidɛ eve va ɖo etɔ̃ sɔ be mɔlua nato ati geɖe.
  status: draft
q2.prompt:
  fr: L'eau du canal est rare cette semaine. Quel casier servez-vous d'abord ?
  text: Tsi mebɔ le tsimɔa me le kɔsiɖa sia me o. Casier kae nàde tsii gbã?
  status: draft
q2.a:
  fr: Celui qui est presque mûr.
  text: Esi me mɔlua ɖi kloe le.
  status: draft
q2.b:
  fr: Celui qui fleurit.
  text: Esi me mɔlua le se ƒom le.
  status: draft
q2.c:
  fr: Celui qui vient d'être labouré.
  text: Esi ƒe anyigba woŋlɔ teti.
  status: draft
q2.explanation:
  fr: La soif pendant la floraison laisse les grains vides.
  text: Ne tsikɔ wu mɔlu esime wòle se ƒom la, kuawo tsia ƒuƒlu.
  status: draft
q3.prompt:
  fr: Vous écrasez un grain, et il en sort du lait. Que faites-vous ?
  text: Èfia ku ɖeka le asi me, eye notsi do tso eme. Nu ka nàwɔ?
  status: draft
q3.a:
  fr: Je garde encore l'eau dans le casier.
  text: Mana tsia naganɔ casier la me.
  status: draft
q3.b:
  fr: Je vide le casier.
  text: Maɖe tsia le casier la me.
  status: draft
q3.c:
  fr: Je commence la récolte.
  text: Madze nuŋeŋe gɔme.
  status: draft
q3.explanation:
  fr: Un grain laiteux se remplit encore. Il a besoin d'eau.
  text: Ku si me notsi le la gale yɔyɔm. Ehiã tsi.
  status: draft
q4.prompt:
  fr: Vous venez de semer directement dans le bas-fond. Comment gardez-vous le sol ?
  text: Èƒã nu tẽe ɖe balia me teti. Aleke nàna anyigba nanɔ?
  status: draft
q4.a:
  fr: Bien sec.
  text: Wòaƒu nyuie.
  status: draft
q4.b:
  fr: Sous une bonne main d'eau.
  text: Wòanɔ tsi asiƒome blibo te.
  status: draft
q4.c:
  fr: Humide, sans l'inonder.
  text: Wòaƒo tsi, gake tsi nagaxa ɖe edzi o.
  status: draft
q4.explanation:
  fr: Sous l'eau, les grains se noient. Attendez que les plants aient 3 feuilles.
  text: Le tsi te la, kuawo kuna. Lala va se ɖe esime mɔluviawo nato aŋgba 3.
  status: draft
q5.prompt:
  fr: Un orage a ouvert un trou dans votre diguette. Que faites-vous ?
  text: Tsi gã aɖe ɖe do ɖe wò diguette me. Nu ka nàwɔ?
  status: draft
q5.a:
  fr: Je le réparerai après la récolte.
  text: Madzrae ɖo le nuŋeŋe megbe.
  status: draft
q5.b:
  fr: Je le bouche aussitôt.
  text: Maxee enumake.
  status: draft
q5.c:
  fr: Je laisse l'eau traverser le casier.
  text: Mana tsia nasi to casier la me.
  status: draft
q5.explanation:
  fr: L'eau qui s'échappe emporte l'engrais et manquera au riz.
  text: Tsi si sina dzona la kplɔa aɖua dzona, eye wòava hiã mɔlua.
  status: draft
q6.prompt:
  fr: Votre champ de plateau sèche vite. Comment gardez-vous l'humidité ?
  text: Wò agble si le anyigba kɔkɔ dzi ƒuna kaba. Aleke nàwɔ be wòanɔ tsi ƒom?
  status: draft
q6.a:
  fr: Je désherbe et je couvre le sol de paille.
  text: Maŋlɔ gbe, eye matsyɔ gbe ƒuƒu anyigba dzi.
  status: draft
q6.b:
  fr: Je laisse pousser les herbes.
  text: Mana gbewo natsi.
  status: draft
q6.c:
  fr: Je brûle la paille.
  text: Matɔ dzo gbe ƒuƒua.
  status: draft
q6.explanation:
  fr: Les herbes boivent l'eau. La paille garde le sol frais.
  text: Gbewo noa tsia. Gbe ƒuƒu nana anyigba fana.
  status: draft
q7.prompt:
  fr: Vous travaillez dans la rizière et voyez du sang dans vos urines. Que faites-vous ?
  text: Èwɔa dɔ le mɔlugble me, eye nèkpɔ ʋu le wò aɖuɖɔ me. Nu ka nàwɔ?
  status: draft
q7.a:
  fr: J'attends que cela passe.
  text: Malala be enu nayi.
  status: draft
q7.b:
  fr: Je me repose quelques jours à la maison.
  text: Magbɔ ɖe eme le aƒe me ŋkeke aɖewo.
  status: draft
q7.c:
  fr: Je vais au centre de santé.
  text: Mayi kɔdzi.
  status: draft
q7.explanation:
  fr: Cela peut être la bilharziose. Elle se soigne au centre de santé.
  text: Ate ŋu anye bilharziose. Wodaa gbe le eŋu le kɔdzi.
  status: draft
q8.prompt:
  fr: Quand videz-vous le casier ?
  text: Ɣekaɣi nàɖe tsia le casier la me?
  status: draft
q8.a:
  fr: Une à deux semaines avant la récolte.
  text: Kɔsiɖa ɖeka va ɖo eve do ŋgɔ na nuŋeŋe.
  status: draft
q8.b:
  fr: Dès la sortie des épis.
  text: Ne mɔlua ƒe tawo do ko.
  status: draft
q8.c:
  fr: Le matin de la récolte.
  text: Le nuŋeŋe ƒe ŋkekea ƒe ŋdi.
  status: draft
q8.explanation:
  fr: Les grains sont alors remplis, et le sol a le temps de sécher.
  text: Ɣemaɣi la, kuawo yɔ vɔ, eye ɣeyiɣi li na anyigba be wòaƒu.
  status: draft
q9.prompt:
  fr: Que fait un jeune riz dans une eau trop haute ?
  text: Nu kae mɔlu fɛ̃ tona le tsi si kɔ akpa me?
  status: draft
q9.a:
  fr: Moins de tiges.
  text: Ati ʋɛ wu.
  status: draft
q9.b:
  fr: Des épis plus nombreux.
  text: Ta geɖe wu.
  status: draft
q9.c:
  fr: Des grains plus lourds.
  text: Ku siwo kpe wu.
  status: draft
q9.explanation:
  fr: Au-delà d'une largeur de main, l'eau freine les nouvelles tiges.
  text: Ne tsia kɔ wu asiƒome ɖeka la, exea mɔ na ati yeyeawo.
  status: draft
q10.prompt:
  fr: Quelle hauteur d'eau gardez-vous pendant la floraison ?
  text: Aleke nàna tsia nakɔe ne mɔlua le se ƒom?
  status: draft
q10.a:
  fr: Jusqu'au genou.
  text: Wòaɖo klo.
  status: draft
q10.b:
  fr: Jusqu'au milieu du mollet.
  text: Wòaɖo afɔkpodzui kple klo dome.
  status: draft
q10.c:
  fr: Environ trois doigts.
  text: Abe asibidɛ etɔ̃ ene.
  status: draft
q10.explanation:
  fr: Trois doigts, soit 5 cm, protègent le riz de la soif.
  text: Asibidɛ etɔ̃, si nye cm 5, kpɔa mɔlua ta tso tsikɔwuame me.
  status: draft
alt.too-deep:
  fr: Une touffe maigre noyée dans une eau haute, avec une croix, et une touffe aux nombreuses tiges dans une eau mince, avec une coche.
  text: Touffe ɖiku si nyrɔ ɖe tsi kɔkɔ me, kple atitsoga, kple touffe si to ati geɖe le tsi sue aɖe me, kple dzesi nyui.
  status: draft
alt.panicles:
  fr: Un épi lourd et courbé au-dessus d'un sol inondé, à côté d'un épi dressé et vide au-dessus d'un sol craquelé.
  text: Mɔlu ƒe ta kpekpe si bɔbɔ le anyigba si dzi tsi xa ɖo tame, le ta ƒuƒlu si le tsitre le anyigba si dze tame la xa.
  status: draft
alt.depths:
  fr: Trois stades du riz en coupe, un plant repiqué dans la boue, une touffe dans 3 cm d'eau, puis un riz en fleur dans 5 cm, avec des doigts en repère.
  text: "Mɔlu ƒe tsitsi ƒe akpa etɔ̃ siwo me woɖe fia: mɔluvi si wodo ɖe ba me, touffe le tsi cm 3 me, emegbe mɔlu si le se ƒom le cm 5 me, eye asibidɛwo fia kɔkɔmea."
  status: draft
alt.draining:
  fr: Un cultivateur ouvre la diguette d'un casier de riz jaunissant, avec le nombre 10 et une flèche vers une faucille.
  text: Agbledela le casier si me mɔlua le aŋgbaɖiɖi wɔm le ƒe diguette ʋum, kple xexlẽme 10 kple aŋutrɔ si fia nuŋehɛ.
  status: draft
alt.mending:
  fr: Après un orage, une cultivatrice en bottes rebouche à la daba un trou dans sa diguette.
  text: Le tsi gã megbe la, nyɔnu agbledela si do bottes le do si le eƒe diguette me xem kple kodzoe.
  status: draft
alt.stake:
  fr: Un piquet planté dans un casier, avec deux entailles cotées 5 cm et 10 cm, l'eau arrivant à la première.
  text: Piquet si wotu ɖe casier me, kple dzesi eve le cm 5 kple cm 10; tsia ɖo gbãtɔ gbɔ.
  status: draft
alt.water-high:
  fr: Une jeune touffe de riz en coupe, dans l'eau jusqu'au bout des feuilles.
  text: Mɔlu touffe fɛ̃ si me woɖe fia, le tsi me va se ɖe aŋgbawo nu.
  status: draft
alt.water-thin:
  fr: Une jeune touffe de riz en coupe, le pied dans une eau mince.
  text: Mɔlu touffe fɛ̃ si me woɖe fia, eye egɔme le tsi sue aɖe me.
  status: draft
alt.water-none:
  fr: Une jeune touffe de riz en coupe, sur un sol sec et fendu.
  text: Mɔlu touffe fɛ̃ si me woɖe fia, le anyigba si ƒu hedze dzi.
  status: draft
alt.flowering-water:
  fr: Une tige gonflée par son épi caché et un riz en fleur, les pieds dans une eau cotée 5 cm, près de trois doigts couchés.
  text: Ati si te le ta si ɣla ɖe eme ta, kple mɔlu si le se ƒom, le tsi cm 5 me, le asibidɛ etɔ̃ siwo mlɔ anyi gbɔ.
  status: draft
alt.boots:
  fr: Dans l'eau d'une rizière où vivent de petits escargots, des jambes en bottes, avec une coche, et des pieds nus, avec une croix.
  text: Le mɔlugble me tsi si me abɔbɔ suewo le me la, afɔ siwo do bottes, kple dzesi nyui, kple afɔ ƒuƒluwo, kple atitsoga.
  status: draft
