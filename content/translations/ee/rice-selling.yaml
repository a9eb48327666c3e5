title:
  fr: Étuver, vendre et compter
  text: Mɔlu étuvé wɔwɔ, nudzadzra kple akɔntabubu
  status: draft
s1:
  fr: À la récolte, tout le monde vend et les prix baissent.
  text: Le nuŋeŋe me la, ame sia ame dzraa nu, eye asiwo ɖiɖina.
  status: draft
s2:
  fr: L'acheteur mesure avec son grand bol, rempli à déborder.
  text: Nuƒlela la tsɔa eƒe bol gã dzidzenɛ, wòyɔna gbagbana.
  status: draft
s3:
  fr: En bas-fond, en irrigué ou sur le plateau, votre gain se joue aussi ce jour-là.
  text: Le bali me, le agble si me wokplɔa tsi yina me alo le anyigba kɔkɔ dzi la, wò viɖe nɔ te ɖe ŋkeke ma hã dzi.
  status: draft
s4:
  fr: Un riz propre et entier se vend plus cher qu'un riz cassé.
  text: Mɔlu dzadzɛ si le blibo la xɔa asi wu mɔlu si ŋe.
  status: draft
s5:
  fr: Par exemple, en 2020, un sac de 25 kg de grains longs valait 13 000 francs.
  text: Le kpɔɖeŋu me, le ƒe 2020 me la, ku didiwo ƒe kotoku kg 25 xɔ franc 13 000.
  status: draft
s6:
  fr: Le même sac de grains cassés valait 10 000 francs.
  text: Ku siwo ŋe ƒe kotoku ma tɔgbi xɔ franc 10 000.
  status: draft
s7:
  fr: "Tous nos prix sont des exemples : vérifiez ceux de votre marché."
  text: "Míaƒe asiawo katã nye kpɔɖeŋuwo: bia esiwo le wò asime."
  status: draft
s8:
  fr: Étuver, c'est passer le paddy à la vapeur, pour qu'il casse moins.
  text: Étuver gɔmee nye be woana tsi dzodzoe ƒe dzudzɔ nato paddy me, be eƒe ŋeŋe dzi naɖe akpɔtɔ.
  status: draft
s9:
  fr: Faites-le seulement si votre acheteur le demande.
  text: Wɔe ne wò nuƒlela biae ko.
  status: draft
s10:
  fr: Lavez le paddy, puis chauffez-le dans une eau très chaude, sans la faire bouillir.
  text: Klɔ paddy la, eye nàde dzo eŋu le tsi si xɔ dzo ŋutɔ me, gake mègana tsia nafie o.
  status: draft
s31:
  fr: Laissez-le tremper une nuit, hors du feu.
  text: Ɖee le dzo dzi, eye nàgblẽe ɖe tsia me zã ɖeka.
  status: draft
s11:
  fr: Égouttez-le et placez-le dans un panier percé, au-dessus de l'eau bouillante.
  text: Na tsia natsyɔ le eme, eye nàkɔe ɖe kusi si me dowo le me, le tsi si le fiefiem la tame.
  status: draft
s32:
  fr: Laissez passer la vapeur environ 30 minutes, jusqu'à ce que les enveloppes s'ouvrent.
  text: Na dzudzɔa nato eme abe aɖabaƒoƒo 30 ene, va se ɖe esime tsroawo naʋu.
  status: draft
s12:
  fr: Ne touchez pas l'eau chaude, et éloignez les enfants.
  text: Mègaka asi tsi dzodzoea ŋu o, eye nàna ɖeviwo nate ɖa.
  status: draft
s13:
  fr: Séchez le paddy étuvé au soleil, puis finissez à l'ombre.
  text: Sia paddy étuvé la ɖe ŋdɔ me, eye nàwu enu le vɔvɔli te.
  status: draft
s14:
  fr: Étuvé ou non, apportez au moulin un paddy sec, d'une seule variété.
  text: Eɖanye étuvé alo menye étuvé o, tsɔ paddy ƒuƒu, si nye ƒomevi ɖeka ko, yi moulin.
  status: draft
s15:
  fr: Avec 100 kg de paddy, un bon moulin donne environ 64 kg de riz.
  text: Le paddy kg 100 me la, moulin nyui naa mɔlu abe kg 64 ene.
  status: draft
s33:
  fr: Un moulin à rouleau d'acier en donne 55 au plus.
  text: Moulin si ƒe rouleau nye gayibɔ la menaa wu 55 o.
  status: draft
s16:
  fr: Vérifiez que la vente de ce riz paiera le paddy, le moulin et le transport.
  text: Kpɔ egbɔ be ga si nàkpɔ le mɔlu sia dzadzra me axe paddy, moulin kple ʋu ƒe fe.
  status: draft
s17:
  fr: Vendez au poids, sur une balance qui marque zéro à vide.
  text: Dzrae le kpekpeme nu, le nudanu si fiaa zero ne naneke mele edzi o la dzi.
  status: draft
s18:
  fr: Groupez-vous, et faites écrire le prix, la qualité et la date du paiement.
  text: Wɔ ɖeka kple bubuwo, eye nàna woaŋlɔ asia, nyonyoa kple ŋkeke si dzi woaxe fea ɖi.
  status: draft
s19:
  fr: Si possible, gardez des sacs bien secs pour les vendre plus tard.
  text: Ne anya wɔ la, dzra kotoku siwo ƒu nyuie ɖo, be nàdzra wo emegbe.
  status: draft
s20:
  fr: L'erreur, c'est de prendre l'argent de la vente pour le bénéfice.
  text: Vodadaa enye be woabu ga si wokpɔ le nudzadzra me be eyae nye viɖe.
  status: draft
s21:
  fr: Par exemple, la récolte d'un hectare vaut 612 500 francs, en comptant le riz mangé.
  text: Le kpɔɖeŋu me, hectare ɖeka ƒe nuŋeŋe xɔ franc 612 500, ne wobu mɔlu si woɖu hã de eme.
  status: draft
s22:
  fr: Semence, engrais, labour, transport et travail, même celui de la famille, coûtent 420 000 francs.
  text: Nuku, aɖu, anyigba ŋɔŋlɔ, ʋu kple dɔwɔwɔ, ƒomea tɔ gɔ̃ hã, xɔ franc 420 000.
  status: draft
s23:
  fr: "Le bénéfice est ce qui reste : 192 500 francs."
  text: "Viɖea enye nu si susɔ: franc 192 500."
  status: draft
s34:
  fr: Pour un quart d'hectare, cela fait environ 48 000 francs.
  text: Na hectare ƒe kuata ɖeka la, enye abe franc 48 000 ene.
  status: draft
s35:
  fr: Retirez encore le loyer du champ et les intérêts, si vous en payez.
  text: Gaɖe agblea ƒe haya kple gadodo ƒe deme hã le eme, ne èxea wo.
  status: draft
s24:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s25:
  fr: Un riz propre et entier rapporte plus.
  text: Mɔlu dzadzɛ si le blibo la hea ga geɖe wu vanɛ.
  status: draft
s26:
  fr: Vendez au poids, avec un accord écrit.
  text: Dzrae le kpekpeme nu, kple nubabla si woŋlɔ ɖi.
  status: draft
s27:
  fr: Retirez toutes vos dépenses pour connaître votre bénéfice.
  text: Ɖe wò gagbegblẽwo katã le eme be nànya wò viɖe.
  status: draft
s28:
  fr: Cette semaine, entrez vos dépenses et vos ventes dans l'application.
  text: Le kɔsiɖa sia me la, ŋlɔ wò gagbegblẽwo kple wò nudzadzrawo ɖe application la me.
  status: draft
s29:
  fr: Divisez les dépenses par le nombre de kilos récoltés.
  text: Ma gagbegblẽawo ɖe kilo siwo nèxa ƒe xexlẽme me.
  status: draft
s36:
  fr: Dans notre exemple, chaque kilo coûte 120 francs.
  text: Le míaƒe kpɔɖeŋua me la, wogblẽ franc 120 ɖe kilo ɖe sia ɖe ŋu.
  status: draft
s30:
  fr: En dessous de ce prix par kilo, vous vendez votre paddy à perte.
  text: Ne èdzra wò paddy kilo ɖeka wòmede asi sia o la, èbu ga.
  status: draft
q1.prompt:
  fr: Un acheteur veut mesurer votre paddy avec son grand bol. Que proposez-vous ?
  text: Nuƒlela aɖe di be yeatsɔ yeƒe bol gã adzidze wò paddy. Nu ka nàdo ɖa?
  status: draft
q1.a:
  fr: De remplir le bol à déborder.
  text: Be woana bol la nayɔ agbagba.
  status: draft
q1.b:
  fr: De le peser.
  text: Be woadae le nudanu dzi.
  status: draft
q1.c:
  fr: D'estimer les sacs à l'œil.
  text: Be woatsɔ ŋku abu kotokuawo.
  status: draft
q1.explanation:
  fr: Les bols changent de taille. La balance donne le vrai poids.
  text: Bol-wo ƒe lolome toa vovo. Nudanu naa kpekpeme vavãtɔ.
  status: draft
q2.prompt:
  fr: Vous passez votre paddy à la vapeur. Quelle marmite est bien installée ?
  text: Èle dzudzɔ nam wòle wò paddy me tom. Ze kae woɖo nyuie?
  status: draft
q2.a:
  fr: Cette marmite.
  text: Ze sia.
  status: draft
q2.b:
  fr: Cette marmite.
  text: Ze sia.
  status: draft
q2.c:
  fr: Cette marmite.
  text: Ze sia.
  status: draft
q2.explanation:
  fr: Plongé dans l'eau, le paddy cuirait. Seule la vapeur doit le traverser.
  text: Ne paddy nyrɔ ɖe tsia me la, abi. Dzudzɔa koe wòle be wòato eme.
  status: draft
q3.prompt:
  fr: Par exemple, vous vendez pour 100 000 francs, après 60 000 francs de dépenses. Quel est le bénéfice ?
  text: Le kpɔɖeŋu me, èdzra nu xɔ franc 100 000, le esi nègblẽ franc 60 000 megbe. Viɖea nye nenie?
  status: draft
q3.a:
  fr: 100 000 francs.
  text: Franc 100 000.
  status: draft
q3.b:
  fr: 60 000 francs.
  text: Franc 60 000.
  status: draft
q3.c:
  fr: 40 000 francs.
  text: Franc 40 000.
  status: draft
q3.explanation:
  fr: Le bénéfice, c'est la vente moins toutes les dépenses.
  text: Viɖe enye nudzadzra ƒe ga si susɔ ne woɖe gagbegblẽwo katã le eme.
  status: draft
q4.prompt:
  fr: Votre acheteur veut seulement du riz blanc ordinaire. Que faites-vous du paddy sec ?
  text: Mɔlu ɣi dzro koe wò nuƒlela di. Nu ka nàtsɔ paddy ƒuƒua awɔ?
  status: draft
q4.a:
  fr: Je l'étuve quand même.
  text: Mawɔe étuvé kokoko.
  status: draft
q4.b:
  fr: Je le porte directement au moulin.
  text: Matsɔe ayi moulin tẽe.
  status: draft
q4.c:
  fr: Je le fais bouillir.
  text: Maɖae le tsi me wòafie.
  status: draft
q4.explanation:
  fr: On étuve seulement quand l'acheteur demande du riz étuvé.
  text: Ne nuƒlela bia mɔlu étuvé ko hafi wowɔnɛ.
  status: draft
q5.prompt:
  fr: Vous partez au moulin. Quel paddy emportez-vous ?
  text: Èyina moulin. Paddy kae nàtsɔ ayi?
  status: draft
q5.a:
  fr: Un lot encore humide.
  text: Esi gaƒo tsi.
  status: draft
q5.b:
  fr: Un lot sec, de plusieurs variétés mêlées.
  text: Esi ƒu, si me ƒomevi geɖe tsaka le.
  status: draft
q5.c:
  fr: Un lot sec, d'une seule variété.
  text: Esi ƒu, si nye ƒomevi ɖeka ko.
  status: draft
q5.explanation:
  fr: Un paddy sec et sans mélange donne plus de grains entiers.
  text: Paddy si ƒu, si metsaka o la naa ku blibo geɖe wu.
  status: draft
q6.prompt:
  fr: Un acheteur promet de vous payer le mois prochain. Que demandez-vous ?
  text: Nuƒlela aɖe do ŋugbe be yeaxe fe na wò le ɣleti si gbɔna me. Nu ka nàbia?
  status: draft
q6.a:
  fr: Un accord écrit, avec le prix et la date.
  text: Nubabla si woŋlɔ ɖi, kple asia kple ŋkekea.
  status: draft
q6.b:
  fr: Sa parole seulement.
  text: Eƒe nya ko.
  status: draft
q6.c:
  fr: De fixer le prix plus tard.
  text: Be woaɖo asia emegbe.
  status: draft
q6.explanation:
  fr: L'écrit garde la preuve du prix, de la qualité et de la date.
  text: Nu si woŋlɔ ɖi la nye kpeɖodzi na asia, nyonyoa kple ŋkekea.
  status: draft
q7.prompt:
  fr: Le paddy chauffe dans l'eau, et un enfant joue près du feu. Que faites-vous ?
  text: Paddy la le dzo xɔm le tsi me, eye ɖevi aɖe le fefem le dzoa gbɔ. Nu ka nàwɔ?
  status: draft
q7.a:
  fr: Je l'éloigne.
  text: Mana wòate ɖa.
  status: draft
q7.b:
  fr: Je lui confie la marmite.
  text: Matsɔ zea ade esi.
  status: draft
q7.c:
  fr: Je le laisse jouer sous mes yeux.
  text: Mana wòafe le nye ŋkume.
  status: draft
q7.explanation:
  fr: Le feu, l'eau chaude et la vapeur brûlent gravement.
  text: Dzo, tsi dzodzoe kple eƒe dzudzɔ fiaa ame vevie.
  status: draft
q8.prompt:
  fr: Votre famille a désherbé sans être payée. Comment comptez-vous ce travail ?
  text: Wò ƒomea ŋlɔ gbe, eye womexe fe na wo o. Aleke nàbu dɔ sia?
  status: draft
q8.a:
  fr: Comme gratuit.
  text: Abe femaxee ene.
  status: draft
q8.b:
  fr: Comme de l'argent gagné.
  text: Abe ga si mekpɔ ene.
  status: draft
q8.c:
  fr: Comme une dépense.
  text: Abe gagbegblẽ ene.
  status: draft
q8.explanation:
  fr: Le travail de la famille a une valeur. Comptez-le pour connaître le vrai bénéfice.
  text: Asixɔxɔ le ƒomea ƒe dɔ ŋu. Bui de eme be nànya viɖe vavãtɔ.
  status: draft
q9.prompt:
  fr: Quel riz se vend le plus cher ?
  text: Mɔlu kae xɔa asi wu?
  status: draft
q9.a:
  fr: Le riz aux grains entiers.
  text: Mɔlu si ƒe kuwo le blibo.
  status: draft
q9.b:
  fr: Le riz en fines brisures.
  text: Mɔlu si ŋe suesuesue.
  status: draft
q9.c:
  fr: Le riz mélangé.
  text: Mɔlu si wotsaka.
  status: draft
q9.explanation:
  fr: Les acheteurs paient plus pour des grains propres et entiers.
  text: Nuƒlelawo xea fe geɖe wu ɖe ku dzadzɛ siwo le blibo ta.
  status: draft
q10.prompt:
  fr: Un sac de paddy passe au moulin. Quelle part de son poids revient en riz ?
  text: Paddy kotoku ɖeka to moulin me. Eƒe kpekpeme ƒe akpa kae trɔna zua mɔlu?
  status: draft
q10.a:
  fr: Environ un quart.
  text: Abe kuata ɖeka ene.
  status: draft
q10.b:
  fr: Un peu plus de la moitié.
  text: Esi wu afã vie.
  status: draft
q10.c:
  fr: Presque tout le poids du sac.
  text: Kotokua ƒe kpekpeme katã kloe.
  status: draft
q10.explanation:
  fr: Le moulin enlève les enveloppes et le son, qui pèsent lourd.
  text: Moulin ɖea tsroawo kple son la ɖa, eye woawo kpena.
  status: draft
alt.heaped-bowl:
  fr: Un bol de commerçant débordant de paddy, avec une croix, à côté d'un sac sur une balance, avec une coche.
  text: Asitsala ƒe bol si me paddy yɔ gbagba le, kple atitsoga, le kotoku si le nudanu dzi xa, kple dzesi nyui.
  status: draft
alt.grades:
  fr: Trois tas de riz, en grains entiers, brisés et finement brisés, sous des piles de pièces de plus en plus basses.
  text: Mɔlu ƒe kɔ etɔ̃, ku blibowo, esiwo ŋe kple esiwo ŋe suesuesue, le gaku ƒe kɔ siwo le kpuie wu wo nɔewo te.
  status: draft
alt.steamer:
  fr: Une marmite en coupe sur le feu, avec l'eau au fond et le paddy au-dessus, dans un panier percé traversé par la vapeur.
  text: Ze si me woɖe fia le dzo dzi; tsi le egɔme, eye paddy le etame le kusi si me dowo le, si me dzudzɔ le totom la me.
  status: draft
alt.milling:
  fr: Un sac de paddy marqué 100 kg entre dans un moulin, d'où sortent un sac de riz marqué 64 kg, du son et des enveloppes.
  text: Paddy kotoku kg 100 le gegem ɖe moulin me, eye mɔlu kotoku kg 64, son kple tsrowo le dodom tso eme.
  status: draft
alt.weighing:
  fr: Des cultivatrices et un acheteur regardent une balance dont l'aiguille est sur 0, près de sacs et d'un papier signé.
  text: Nyɔnu agbledelawo kple nuƒlela le nudanu si ƒe asi le 0 dzi kpɔm, le kotokuwo kple agbalẽ si te wode asii gbɔ.
  status: draft
alt.notebook:
  fr: Un cahier à deux colonnes, avec des sacs de paddy marqués 612 500, puis semence, engrais et daba marqués 420 000, et en bas 192 500.
  text: "Agbalẽ si me akpa eve le: paddy kotokuwo kple 612 500, emegbe nuku, aɖu kple kodzoe kple 420 000, eye 192 500 le ete."
  status: draft
alt.pot-above:
  fr: Une marmite en coupe sur le feu, le paddy dans un panier au-dessus de l'eau.
  text: Ze si me woɖe fia le dzo dzi; paddy le kusi me le tsia tame.
  status: draft
alt.pot-under:
  fr: Une marmite en coupe sur le feu, le panier de paddy plongé dans l'eau.
  text: Ze si me woɖe fia le dzo dzi; paddy ƒe kusia nyrɔ ɖe tsia me.
  status: draft
alt.pot-dry:
  fr: Une marmite en coupe sur le feu, avec un panier de paddy et sans eau.
  text: Ze si me woɖe fia le dzo dzi, kple paddy ƒe kusi, eye tsi mele eme o.
  status: draft
