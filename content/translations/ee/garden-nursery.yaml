title:
  fr: Réussir la pépinière et les semis
  text: Pépinière wɔwɔ kple nukuwo dodo nyuie
  status: draft
s1:
  fr: La pépinière, c'est la planche où naissent vos plants.
  text: Pépinière enye kpo si dzi wò ativiwo miena le.
  status: draft
s2:
  fr: Parfois, les jeunes tiges pourrissent au pied et tombent.
  text: Ɣeaɖewoɣi la, ativi fɛ̃awo ƒaƒãna le egɔme, eye womuna.
  status: draft
s3:
  fr: Cette maladie s'appelle la fonte des semis.
  text: Woyɔa dɔléle sia be fonte des semis.
  status: draft
s4:
  fr: Un sachet de semence coûte par exemple 3 000 francs.
  text: Le kpɔɖeŋu me, nuku kotokuvi ɖeka xɔa franc 3 000.
  status: draft
s5:
  fr: Si la pépinière meurt, vous payez deux fois.
  text: Ne pépinière la ku la, àxe fe zi eve.
  status: draft
s7:
  fr: Loin des vieilles tomates, faites une planche haute, avec du compost mûr.
  text: Wɔ kpo kɔkɔ kple compost si sɔ gbe, le adzɔge tso timati xoxowo gbɔ.
  status: draft
s8:
  fr: Donnez-lui un mètre de large, un grand pas.
  text: Na wòakeke mita ɖeka, si nye afɔɖeɖe gã ɖeka.
  status: draft
s9:
  fr: Mouillez-la, puis laissez-la au soleil sous un plastique transparent, 4 à 6 semaines.
  text: De tsii, eye nàtsyɔ aŋe si me kɔ la edzi le ŋdɔ me kɔsiɖa 4 va ɖo 6.
  status: draft
s10:
  fr: Retirez le plastique, et tracez des lignes tous les 20 cm, une main ouverte.
  text: Ɖe aŋea ɖa, eye nàte fli siwo dome anye cm 20, si nye asi keke ɖeka.
  status: draft
s11:
  fr: Semez une graine de tomate tous les deux doigts, à un ongle de profondeur.
  text: Ƒã timati ku ɖeka le asibidɛ eve ɖe sia ɖe megbe, wòade to abe fetsu ɖeka ene.
  status: draft
s12:
  fr: Couvrez la pépinière avec un filet contre les insectes.
  text: Tsyɔ ɖɔ pépinière la dzi be nudzodzoewo nagage ɖe eme o.
  status: draft
s13:
  fr: Enterrez tous les bords du filet.
  text: Ɖi ɖɔa ƒe towo katã ɖe anyigba me.
  status: draft
s14:
  fr: Arrosez doucement, le matin.
  text: De tsii blewuu le ŋdi me.
  status: draft
s15:
  fr: Dès la troisième semaine, arrosez moins, pour rendre les plants solides.
  text: Tso kɔsiɖa etɔ̃lia dzi la, ɖe tsia dzi kpɔtɔ be ativiawo nasẽ.
  status: draft
s16:
  fr: La tomate quitte la pépinière après 25 à 30 jours.
  text: Wohoa timati le pépinière me le ŋkeke 25 va ɖo 30 megbe.
  status: draft
s17:
  fr: Le piment est prêt avec 6 à 8 feuilles.
  text: Atadi sɔa gbe ne eto aŋgba 6 va ɖo 8.
  status: draft
s18:
  fr: L'oignon est prêt quand il est gros comme un crayon.
  text: Sabala sɔa gbe ne elolo abe nuŋlɔti ene.
  status: draft
s19:
  fr: Plantez en fin d'après-midi, avec la terre autour des racines.
  text: Do wo le ɣetrɔ me, kple anyi si le keawo ŋu.
  status: draft
s20:
  fr: Arrosez tout de suite.
  text: De tsi wo enumake.
  status: draft
s21:
  fr: Le gombo et l'adémè se sèment sans pépinière.
  text: Woƒãa gombo kple adémè tẽe, pépinière manɔmee.
  status: draft
s22:
  fr: Trempez les graines de gombo un jour dans l'eau froide.
  text: De gombo kuawo tsi fafɛ me ŋkeke ɖeka.
  status: draft
s36:
  fr: Semez trois graines par trou, à deux doigts de profondeur, puis gardez le meilleur plant.
  text: Ƒã ku etɔ̃ ɖe do ɖeka me, wòade to asibidɛ eve, eye emegbe nàgblẽ ativi nyuitɔ ko ɖi.
  status: draft
s23:
  fr: Pour réveiller les graines d'adémè, essayez avec une pincée, nouée dans un tissu.
  text: Be nànyɔ adémè kuawo la, tee kpɔ kple ku sue aɖe si nàbla ɖe avɔ me.
  status: draft
s24:
  fr: Avec un bâton, plongez ce tissu 10 secondes dans l'eau qui vient de bouillir.
  text: Tsɔ ati nyrɔ avɔ sia ɖe tsi si fie teti la me sekend 10.
  status: draft
s37:
  fr: Laissez sécher une nuit, puis semez.
  text: Na woaƒu zã ɖeka, eye nàƒã wo.
  status: draft
s38:
  fr: Ne chauffez jamais les autres graines.
  text: Mègade dzo ku bubuawo ŋu gbeɖe o.
  status: draft
s25:
  fr: Ne mangez jamais les graines d'adémè, c'est un poison.
  text: Mègaɖu adémè kuwo gbeɖe o, aɖi wonye.
  status: draft
s39:
  fr: Entre deux pieds de tomate, de piment ou de gombo, laissez 50 cm, un demi-pas.
  text: Gblẽ cm 50, si nye afɔɖeɖe afã, ɖe timati, atadi alo gombo ƒe ati eve dome.
  status: draft
s40:
  fr: Entre les lignes de tomate, laissez 60 cm, la longueur d'un bras.
  text: Gblẽ cm 60, si nye abɔ ɖeka ƒe didime, ɖe timati ƒe fliwo dome.
  status: draft
s41:
  fr: Écartez les lignes de gombo d'un pas normal, celles de piment d'un grand pas.
  text: Na gombo ƒe fliwo dome nanye afɔɖeɖe dzro ɖeka, eye atadi tɔwo dome nanye afɔɖeɖe gã ɖeka.
  status: draft
s42:
  fr: Plantez le gboma tous les 20 cm, une main ouverte.
  text: Do gboma wo dome nanye cm 20, si nye asi keke ɖeka.
  status: draft
s43:
  fr: Pour l'oignon, comptez une main ouverte entre les lignes, et la moitié entre les plants.
  text: Le sabala gome la, gblẽ asi keke ɖeka ɖe fliawo dome, eye eƒe afã ɖe ativiawo dome.
  status: draft
s26:
  fr: L'erreur courante, c'est de semer serré et de trop arroser.
  text: Vodada si bɔ enye be woaƒã nu wòaxaxa, eye woade tsii wòasɔ gbɔ akpa.
  status: draft
s27:
  fr: Les plants deviennent longs, maigres et malades.
  text: Ativiawo didina, woɖia ku, eye woléa dɔ.
  status: draft
s28:
  fr: Gardez les plants courts et solides, aux feuilles bien plates.
  text: Tia ativi kpui sesẽ siwo ƒe aŋgbawo le gbadzaa.
  status: draft
s29:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s30:
  fr: Semez en lignes, sans serrer.
  text: Ƒã nu ɖe fli me, eye mègana woaxaxa o.
  status: draft
s31:
  fr: Fermez bien le filet.
  text: Tu ɖɔa nyuie.
  status: draft
s32:
  fr: Plantez des plants solides, en fin d'après-midi.
  text: Do ativi sesẽwo le ɣetrɔ me.
  status: draft
s33:
  fr: Cette semaine, semez en lignes un carré d'un grand pas de côté.
  text: Le kɔsiɖa sia me la, ƒã nu ɖe fli me le teƒe dzogoe ene si ƒe axa ɖe sia ɖe nye afɔɖeɖe gã ɖeka.
  status: draft
s34:
  fr: Couvrez-le avec un filet.
  text: Tsyɔ ɖɔ edzi.
  status: draft
s35:
  fr: Après une semaine, comptez les plants sortis.
  text: Le kɔsiɖa ɖeka megbe la, xlẽ ativi siwo mie.
  status: draft
q1.prompt:
  fr: Vous préparez une pépinière de tomate. Où la placez-vous ?
  text: Èle timati ƒe pépinière wɔm. Afi ka nàwɔe ɖo?
  status: draft
q1.a:
  fr: Entre les vieux pieds de tomate.
  text: Ɖe timati xoxoawo dome.
  status: draft
q1.b:
  fr: Sur une planche haute, loin des vieilles tomates.
  text: Ɖe kpo kɔkɔ dzi, le adzɔge tso timati xoxowo gbɔ.
  status: draft
q1.c:
  fr: Dans un creux toujours mouillé.
  text: Ɖe ʋe si me ƒoa tsi ɣesiaɣi la me.
  status: draft
q1.explanation:
  fr: Les vieilles tomates passent leurs maladies aux jeunes plants.
  text: Timati xoxowo tsɔa woƒe dɔlélewo naa ativi fɛ̃awo.
  status: draft
q2.prompt:
  fr: Le vent a soulevé un bord de votre filet. Que faites-vous ?
  text: Ya kɔ wò ɖɔa ƒe to ɖeka ɖe dzi. Nu ka nàwɔ?
  status: draft
q2.a:
  fr: Je le laisse ouvert pour l'air.
  text: Magblẽe ɖi ʋuʋu be ya nage ɖe eme.
  status: draft
q2.b:
  fr: J'enlève tout le filet.
  text: Maɖe ɖɔ bliboa ɖa.
  status: draft
q2.c:
  fr: J'enterre ce bord.
  text: Maɖi to ma ɖe anyigba me.
  status: draft
q2.explanation:
  fr: Les insectes entrent par la plus petite ouverture.
  text: Nudzodzoewo toa do suetɔ kekeake gɔ̃ hã me gena ɖe eme.
  status: draft
q3.prompt:
  fr: Vos plants de tomate sont prêts. À quel moment les plantez-vous ?
  text: Wò timati ƒe ativiwo sɔ gbe. Ɣekaɣi nàdo wo?
  status: draft
q3.a:
  fr: En fin d'après-midi.
  text: Le ɣetrɔ me.
  status: draft
q3.b:
  fr: En fin de matinée.
  text: Ne ŋdɔ ɖo vɔ.
  status: draft
q3.c:
  fr: Juste après midi.
  text: Le ŋdɔ ga wuieve megbe teti.
  status: draft
q3.explanation:
  fr: Les plants profitent de la nuit fraîche pour reprendre des forces.
  text: Ativiawo gakpɔa ŋusẽ le zã fafɛa me.
  status: draft
q4.prompt:
  fr: Vous triez les plants de votre pépinière. Lesquels gardez-vous ?
  text: Èle wò pépinière me ativiwo me tiam. Kawoe nàtsɔ?
  status: draft
q4.a:
  fr: Les plants longs et fins.
  text: Ativi didi siwo le lɛe.
  status: draft
q4.b:
  fr: Les plants courts et solides.
  text: Ativi kpui sesẽwo.
  status: draft
q4.c:
  fr: Les plants aux feuilles enroulées.
  text: Ativi siwo ƒe aŋgbawo xatsa.
  status: draft
q4.explanation:
  fr: Un plant maigre reprend mal. Des feuilles enroulées peuvent cacher une maladie.
  text: Ativi si ɖi ku metsina nyuie o. Dɔléle ate ŋu aɣla ɖe aŋgba siwo xatsa me.
  status: draft
q5.prompt:
  fr: Quelles graines passent 10 secondes dans l'eau très chaude ?
  text: Ku kawoe wodea tsi si xɔ dzo ŋutɔ me sekend 10?
  status: draft
q5.a:
  fr: Les graines de tomate.
  text: Timati kuwo.
  status: draft
q5.b:
  fr: Les graines de gombo.
  text: Gombo kuwo.
  status: draft
q5.c:
  fr: Les graines d'adémè.
  text: Adémè kuwo.
  status: draft
q5.explanation:
  fr: La chaleur réveille les graines d'adémè. Elle peut tuer les autres graines.
  text: Dzoxɔxɔ nyɔa adémè kuwo. Ate ŋu awu ku bubuawo.
  status: draft
q6.prompt:
  fr: Quand le plant d'oignon peut-il quitter la pépinière ?
  text: Ɣekaɣi woate ŋu aho sabala le pépinière me?
  status: draft
q6.a:
  fr: Quand il sort de terre.
  text: Ne edo tso tome ko.
  status: draft
q6.b:
  fr: Quand il est gros comme un crayon.
  text: Ne elolo abe nuŋlɔti ene.
  status: draft
q6.c:
  fr: Quand ses feuilles jaunissent.
  text: Ne eƒe aŋgbawo wɔ aŋgbaɖiɖi.
  status: draft
q6.explanation:
  fr: Gros comme un crayon, le plant est assez fort pour bien reprendre.
  text: Ne ativia lolo abe nuŋlɔti ene la, ŋusẽ le eŋu be wòatsi nyuie.
  status: draft
q7.prompt:
  fr: Il vous reste des graines d'adémè. Un enfant veut les goûter. Que faites-vous ?
  text: Adémè kuwo susɔ ɖe asiwò. Ɖevi aɖe di be yeaɖɔ wo kpɔ. Nu ka nàwɔ?
  status: draft
q7.a:
  fr: Je les lave d'abord.
  text: Maklɔ wo gbã.
  status: draft
q7.b:
  fr: Je lui en donne seulement un peu.
  text: Mana sue aɖe koe.
  status: draft
q7.c:
  fr: Je refuse et je les range.
  text: Nyemalɔ̃ o, eye madzra wo ɖo.
  status: draft
q7.explanation:
  fr: Les graines d'adémè sont un poison.
  text: Adémè kuwo nye aɖi.
  status: draft
alt.damping-off:
  fr: De jeunes plants trop serrés sont vus de près sur une terre détrempée, plusieurs couchés, la tige brune et pincée au ras du sol.
  text: Ativi fɛ̃ siwo xaxa akpa la le anyigba si ƒo tsi akpa dzi; geɖe mu, eye woƒe ati le kɔdzẽ hemiã le anyigba nu.
  status: draft
alt.sowing-lines:
  fr: Une planche surélevée de 1 m, vue en coupe et de dessus, montre des lignes à 20 cm et des graines à 1 cm de profondeur.
  text: "Kpo kɔkɔ si keke mita 1: fliawo dome nye cm 20, eye kuawo de to cm 1."
  status: draft
alt.sealed-net:
  fr: Deux pépinières sont sous un filet, l'une aux bords enterrés avec une coche, l'autre au bord soulevé où entrent des mouches blanches, avec une croix.
  text: "Pépinière eve le ɖɔ te: woɖi ɖeka ƒe towo, kple dzesi nyui; evelia ƒe to kɔ ɖe dzi eye tagbatsutsu ɣiwo le gegem ɖe eme, kple atitsoga."
  status: draft
alt.ready-seedlings:
  fr: Trois plants prêts sont alignés, un plant de tomate trapu avec sa motte, un piment à six feuilles et un oignon de 15 cm près d'un crayon.
  text: "Ativi etɔ̃ siwo sɔ gbe le fli me: timati kpui sesẽ kple anyi le eƒe kewo ŋu, atadi si to aŋgba ade, kple sabala si kɔ cm 15 le nuŋlɔti xa."
  status: draft
alt.seed-dip:
  fr: À gauche des graines de gombo trempent dans un bol marqué 24 h, à droite un bâton plonge un tissu noué dans une marmite fumante hors du feu, marquée 10 s.
  text: Le miame la, gombo kuwo le tsi me le agba si ŋu woŋlɔ gaƒoƒo 24 ɖo me; le ɖusime la, ati le avɔ babla nyrɔm ɖe ze xɔdzo si woɖe le dzo dzi me, sekend 10.
  status: draft
alt.thick-and-thin:
  fr: Des plants serrés, longs et maigres, portent une croix, à côté de plants trapus bien espacés en lignes qui portent une coche.
  text: Atitsoga le ativi didi ɖiku siwo xaxa ŋu, eye dzesi nyui le ativi kpui sesẽ siwo dome ʋu nyuie le fli me ŋu.
  status: draft
alt.spacing:
  fr: "Quatre planches vues de dessus montrent les écarts entre lignes et entre pieds : 60 et 50 cm pour la tomate, 100 et 50 pour le piment, 80 et 50 pour le gombo, 20 et 10 pour l'oignon."
  text: "Kpo ene fia fliwo dome kple atiwo dome ƒe didime: cm 60 kple 50 na timati, 100 kple 50 na atadi, 80 kple 50 na gombo, 20 kple 10 na sabala."
  status: draft
alt.paid-twice:
  fr: Deux sachets de graines de tomate, marqués chacun 3 000 F, sont séparés par une pépinière de plants morts marquée d'une croix.
  text: Timati ku kotokuvi eve siwo dometɔ ɖe sia ɖe ŋu woŋlɔ 3 000 F ɖo, eye pépinière si ƒe ativiwo ku la le wo dome kple atitsoga.
  status: draft
