title:
  fr: Repiquer ou semer en ligne
  text: Do mɔluviwo alo ƒã nu ɖe fli me
  status: draft
s1:
  fr: Quand on jette la semence à la volée, le riz lève en désordre.
  text: Ne wohlẽ nukua ko la, mɔlua miena basabasa.
  status: draft
s2:
  fr: Ici, les plants s'étouffent, et là, le sol reste vide.
  text: Le afi sia la, mɔluviawo xaxana akpa, eye le afi mɛ la, anyigba tsia ƒuƒlu.
  status: draft
s3:
  fr: Pour désherber, vous ne savez plus où marcher.
  text: Ne èdi be yeaŋlɔ gbe la, mèganyaa afi si nàɖo afɔe o.
  status: draft
s4:
  fr: Semer en ligne facilite le désherbage et économise au moins un tiers de la semence.
  text: Ne èƒã nu ɖe fli me la, gbeŋɔŋlɔ nɔa bɔbɔe, eye nukua ƒe akpa ɖeka le etɔ̃ me teti susɔna na wò.
  status: draft
s36:
  fr: Par exemple, cela fait environ 4 000 francs par quart d'hectare, au prix de 2023.
  text: Le kpɔɖeŋu me, ema anɔ abe franc 4 000 ene na hectare ƒe kuata ɖeka, le ƒe 2023 ƒe asi nu.
  status: draft
s5:
  fr: Repiquer, c'est replanter au champ les plants de la pépinière.
  text: Repiquer gɔmee nye be woaho mɔluviawo le pépinière me ado ɖe agble me.
  status: draft
s6:
  fr: Repiquez en irrigué, et dans un bas-fond où vous maîtrisez l'eau.
  text: Ho mɔluviwo nàdo le agble si me wokplɔa tsi yina me, kple le bali si me nèkpɔa ŋusẽ ɖe tsia dzi le.
  status: draft
s7:
  fr: Semez directement sur le plateau, ou dans un bas-fond où l'eau est incertaine.
  text: Ƒã nu tẽe le anyigba kɔkɔ dzi, alo le bali si me mèka ɖe tsia dzi le o.
  status: draft
s8:
  fr: Prenez une corde et faites un nœud tous les 20 cm.
  text: Tsɔ ka, eye nàsa kɔ le cm 20 ɖe sia ɖe megbe.
  status: draft
s9:
  fr: C'est une main grande ouverte, du pouce au petit doigt.
  text: Ema nye asi keke ɖeka, tso degblefetsu va ɖo asibidɛ suetɔ.
  status: draft
s10:
  fr: Tendez la corde entre deux piquets et plantez à chaque nœud.
  text: He ka la le piquet eve dome, eye nàdo mɔlu ɖe kɔ ɖe sia ɖe gbɔ.
  status: draft
s11:
  fr: Déplacez-la ensuite de 20 cm pour la ligne suivante.
  text: Emegbe tee yi ŋgɔ cm 20 na fli si kplɔe ɖo.
  status: draft
s12:
  fr: Repiquez le jour même de l'arrachage, en gardant les plants mouillés, à l'ombre.
  text: Do mɔluviawo gbe si gbe nèho wo, eye nàna woanɔ tsi ƒom le vɔvɔli te.
  status: draft
s13:
  fr: Mettez 2 à 3 plants ensemble, pour former une touffe.
  text: Do mɔluvi 2 va ɖo 3 ɖe teƒe ɖeka, woazu touffe ɖeka.
  status: draft
s14:
  fr: Enfoncez-les de 2 à 3 cm, jusqu'au premier pli du doigt.
  text: Na woade to cm 2 va ɖo 3, va se ɖe asibidɛ ƒe fli gbãtɔ gbɔ.
  status: draft
s33:
  fr: Si les plants ont vieilli, ajoutez un plant par touffe pour chaque semaine de retard.
  text: Ne mɔluviawo tsi akpa la, tsɔ mɔluvi ɖeka kpe touffe ɖe sia ɖe, ɖe kɔsiɖa ɖe sia ɖe si nètsi megbe ta.
  status: draft
s15:
  fr: Pour semer directement, attendez que la pluie ait bien mouillé le sol.
  text: Be nàƒã nu tẽe la, lala va se ɖe esime tsi nadza aƒo anyigba nyuie.
  status: draft
s37:
  fr: Creusez de 2 à 3 cm, jusqu'au premier pli du doigt.
  text: Ku do wòade to cm 2 va ɖo 3, va se ɖe asibidɛ ƒe fli gbãtɔ gbɔ.
  status: draft
s16:
  fr: Mettez 4 à 5 grains par trou, puis recouvrez.
  text: De ku 4 va ɖo 5 do ɖeka me, eye nàtsyɔ anyi wo dzi.
  status: draft
s17:
  fr: Prévoyez 500 g pour 100 m², soit 50 kg par hectare.
  text: Ɖo g 500 ɖi na m² 100, si nye kg 50 na hectare ɖeka.
  status: draft
s18:
  fr: Sur le plateau, semez des grains secs.
  text: Le anyigba kɔkɔ dzi la, ƒã ku ƒuƒuwo.
  status: draft
s19:
  fr: Les grains déjà germés vont seulement sur la boue.
  text: Ba dzi koe woƒãa ku siwo mie xoxo ɖo.
  status: draft
s20:
  fr: Gardez quelques plants en réserve au bord du casier.
  text: Dzra mɔluvi aɖewo ɖo ɖe casier la to.
  status: draft
s21:
  fr: Dans les 7 jours après le repiquage, remplacez les touffes mortes.
  text: Le ŋkeke 7 siwo kplɔ mɔluviawo dodo ɖo me la, ɖɔli touffe siwo ku.
  status: draft
s22:
  fr: Ressemez les trous vides environ 12 jours après un semis direct.
  text: Ne èƒã nu tẽe la, gbugbɔ nu ƒã ɖe do ƒuƒluawo me le abe ŋkeke 12 ene megbe.
  status: draft
s23:
  fr: L'erreur, c'est d'enfoncer une grosse poignée de plants tout au fond de la boue.
  text: Vodadaa enye be woatsɔ mɔluvi asiʋlo gã ado ɖe ba la gɔme ke.
  status: draft
s24:
  fr: Trop nombreux, ils se disputent la nourriture.
  text: Ne wosɔ gbɔ akpa la, woʋlia nuɖuɖua.
  status: draft
s25:
  fr: Trop profonds, ils font peu de nouvelles tiges.
  text: Ne wode to akpa la, ati yeye ʋɛ aɖewo koe wotona.
  status: draft
s34:
  fr: Un plant unique par touffe demande des plants très jeunes et une eau bien maîtrisée.
  text: Be nàdo mɔluvi ɖeka ko ɖe touffe me la, ele be mɔluviawo nanɔ fɛ̃ ŋutɔ, eye nàkpɔ ŋusẽ ɖe tsia dzi nyuie.
  status: draft
s35:
  fr: Essayez cette méthode sur un seul casier, avec votre conseiller.
  text: Te mɔnu sia kpɔ le casier ɖeka ko me, kple wò aɖaŋuɖola.
  status: draft
s26:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s27:
  fr: Laissez une main ouverte entre les touffes, dans les deux sens.
  text: Gblẽ asi keke ɖeka ɖe touffe-awo dome, le didime kple kekeme siaa.
  status: draft
s28:
  fr: Repiquez 2 à 3 jeunes plants par touffe.
  text: Do mɔluvi fɛ̃ 2 va ɖo 3 ɖe touffe ɖeka me.
  status: draft
s29:
  fr: Plantez peu profond, au premier pli du doigt.
  text: "Mègado wo woade to o: na woase ɖe asibidɛ ƒe fli gbãtɔ gbɔ."
  status: draft
s30:
  fr: Cette semaine, nouez votre corde et plantez un premier casier avec elle.
  text: Le kɔsiɖa sia me la, sa kɔ wò ka la, eye nàtsɔe ado mɔlu ɖe casier gbãtɔ me.
  status: draft
s31:
  fr: Tracez ensuite un carré de 1 m de côté, soit un grand pas.
  text: Emegbe ta teƒe dzogoe ene si ƒe axa ɖe sia ɖe nye mita 1, si nye afɔɖeɖe gã ɖeka.
  status: draft
s32:
  fr: Vous devez y compter environ 25 touffes.
  text: Ele be nàxlẽ touffe abe 25 ene le eme.
  status: draft
q1.prompt:
  fr: Votre champ est sur le plateau. Comment installez-vous le riz ?
  text: Wò agblea le anyigba kɔkɔ dzi. Aleke nàdo mɔlua?
  status: draft
q1.a:
  fr: Je repique des plants.
  text: Maho mɔluviwo ado.
  status: draft
q1.b:
  fr: Je sème à la volée.
  text: Mahlẽ nukua ko.
  status: draft
q1.c:
  fr: Je sème directement, en ligne.
  text: Maƒã nu tẽe, ɖe fli me.
  status: draft
q1.explanation:
  fr: Sur le plateau, on sème directement. Les lignes facilitent le désherbage.
  text: Le anyigba kɔkɔ dzi la, woƒãa nu tẽe. Fliawo nana gbeŋɔŋlɔ nɔa bɔbɔe.
  status: draft
q2.prompt:
  fr: Quelle touffe est repiquée à la bonne profondeur ?
  text: Touffe kae wodo wòde to ale si dze?
  status: draft
q2.a:
  fr: Cette touffe.
  text: Touffe sia.
  status: draft
q2.b:
  fr: Cette touffe.
  text: Touffe sia.
  status: draft
q2.c:
  fr: Cette touffe.
  text: Touffe sia.
  status: draft
q2.explanation:
  fr: À 2 ou 3 cm, le plant tient debout et fait vite de nouvelles tiges.
  text: Ne ede to cm 2 alo 3 la, mɔluvia nɔa tsitre, eye wòtoa ati yeyewo kaba.
  status: draft
q3.prompt:
  fr: Vous nouez votre corde. Quel écart laissez-vous entre deux nœuds ?
  text: Èle kɔ sam wò ka la. Didime ka nàgblẽ ɖe kɔ eve dome?
  status: draft
q3.a:
  fr: Trois doigts bien serrés.
  text: Asibidɛ etɔ̃ siwo ku ɖe wo nɔewo ŋu.
  status: draft
q3.b:
  fr: Une main ouverte.
  text: Asi keke ɖeka.
  status: draft
q3.c:
  fr: Toute la longueur du bras.
  text: Abɔ blibo ƒe didime.
  status: draft
q3.explanation:
  fr: Une main ouverte fait environ 20 cm. Chaque touffe a ainsi sa place.
  text: Asi keke ɖeka anɔ abe cm 20 ene. Ale touffe ɖe sia ɖe kpɔa eƒe teƒe.
  status: draft
q4.prompt:
  fr: Vous repiquez de jeunes plants. Combien en mettez-vous par touffe ?
  text: Èle mɔluvi fɛ̃wo dom. Nenie nàdo ɖe touffe ɖeka me?
  status: draft
q4.a:
  fr: Une poignée.
  text: Asiʋlo ɖeka.
  status: draft
q4.b:
  fr: Une dizaine de plants ensemble.
  text: Mɔluvi abe ewo ene ɖekae.
  status: draft
q4.c:
  fr: 2 ou 3 plants ensemble.
  text: Mɔluvi 2 alo 3 ɖekae.
  status: draft
q4.explanation:
  fr: 2 à 3 plants ont assez de place pour faire beaucoup de tiges.
  text: Teƒe sɔna na mɔluvi 2 va ɖo 3 be woato ati geɖe.
  status: draft
q5.prompt:
  fr: Vous avez arraché vos plants ce matin. Quand les repiquez-vous ?
  text: Èho wò mɔluviawo ŋdi sia. Ɣekaɣi nàdo wo?
  status: draft
q5.a:
  fr: Après deux jours de repos.
  text: Ne wogbɔ ɖe eme ŋkeke eve vɔ.
  status: draft
q5.b:
  fr: Aujourd'hui même.
  text: Egbe ke.
  status: draft
q5.c:
  fr: Quand les racines auront séché.
  text: Ne keawo ƒu vɔ.
  status: draft
q5.explanation:
  fr: Un plant repiqué le jour même reprend plus vite.
  text: Mɔluvi si wodo gbe ma gbe ke la gakpɔa ŋusẽ kaba wu.
  status: draft
q6.prompt:
  fr: Cinq jours après le repiquage, quelques touffes sont mortes. Que faites-vous ?
  text: Ŋkeke atɔ̃ le mɔluviawo dodo megbe la, touffe aɖewo ku. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: Je les remplace avec mes plants de réserve.
  text: Matsɔ mɔluvi siwo medzra ɖo la aɖɔli wo.
  status: draft
q6.b:
  fr: J'attends un mois.
  text: Malala ɣleti ɖeka.
  status: draft
q6.c:
  fr: Je mets de l'engrais dans les vides.
  text: Made aɖu teƒe ƒuƒluawo.
  status: draft
q6.explanation:
  fr: Remplacées dans la semaine, les touffes mûriront avec les autres.
  text: Ne woɖɔli touffe-awo le kɔsiɖa ma me la, woaɖi kple bubuawo ɖekae.
  status: draft
q7.prompt:
  fr: La pluie a mouillé votre champ de plateau. Quels grains semez-vous ?
  text: Tsi dza ƒo wò agble si le anyigba kɔkɔ dzi. Ku kawoe nàƒã?
  status: draft
q7.a:
  fr: Des grains déjà germés.
  text: Ku siwo mie xoxo.
  status: draft
q7.b:
  fr: Des grains trempés trois jours.
  text: Ku siwo nɔ tsi me ŋkeke etɔ̃.
  status: draft
q7.c:
  fr: Des grains secs.
  text: Ku ƒuƒuwo.
  status: draft
q7.explanation:
  fr: Les grains germés vont seulement sur la boue. Ailleurs, ils sèchent.
  text: Ba dzi koe woƒãa ku siwo mie ɖo. Le teƒe bubu la, woƒuna.
  status: draft
q8.prompt:
  fr: Que gagnez-vous en semant en ligne ?
  text: Viɖe ka nàkpɔ ne èƒã nu ɖe fli me?
  status: draft
q8.a:
  fr: Un champ sans herbes.
  text: Agble si me gbe mele o.
  status: draft
q8.b:
  fr: Un désherbage plus facile.
  text: Gbeŋɔŋlɔ si le bɔbɔe wu.
  status: draft
q8.c:
  fr: Un riz qui se passe d'engrais.
  text: Mɔlu si mehiã aɖu o.
  status: draft
q8.explanation:
  fr: Vous passez entre les lignes, et vous économisez aussi la semence.
  text: Àto fliawo dome, eye nuku hã asusɔ na wò.
  status: draft
q9.prompt:
  fr: Que devient un plant repiqué trop profond ?
  text: Nu kae dzɔna ɖe mɔluvi si wodo wòde to akpa dzi?
  status: draft
q9.a:
  fr: Il pousse plus vite.
  text: Etsina kaba wu.
  status: draft
q9.b:
  fr: Il donne plus de grains.
  text: Enaa ku geɖe wu.
  status: draft
q9.c:
  fr: Il fait peu de nouvelles tiges.
  text: Etoa ati yeye ʋɛ aɖewo ko.
  status: draft
q9.explanation:
  fr: Un plant peu enfoncé fait plus de tiges, donc plus d'épis.
  text: Mɔluvi si mede to boo o la toa ati geɖe wu, eya ta eƒe tawo sɔa gbɔ wu.
  status: draft
q10.prompt:
  fr: Combien de touffes compte un mètre carré bien planté ?
  text: Touffe nenie nɔa mètre carré ɖeka si wodo nyuie me?
  status: draft
q10.a:
  fr: Environ 25 touffes.
  text: Touffe abe 25 ene.
  status: draft
q10.b:
  fr: Environ 9 touffes.
  text: Touffe abe 9 ene.
  status: draft
q10.c:
  fr: Environ 100 touffes.
  text: Touffe abe 100 ene.
  status: draft
q10.explanation:
  fr: Avec 20 cm d'écart, vous avez 5 lignes de 5 touffes.
  text: Ne cm 20 le wo dome la, àkpɔ fli 5, eye touffe 5 anɔ ɖe sia ɖe me.
  status: draft
alt.broadcast:
  fr: Un cultivateur courbé cherche les herbes dans un riz en désordre, serré par endroits et vide ailleurs.
  text: Agbledela si bɔbɔ la le gbewo dim le mɔlu si mie basabasa me; exaxa le teƒe aɖewo, eye teƒe bubuwo le ƒuƒlu.
  status: draft
alt.two-methods:
  fr: À gauche, une femme repique des plants en ligne dans la boue, et à droite, un homme sème en ligne sur un plateau.
  text: Le miãme la, nyɔnu le mɔluviwo dom ɖe fli me le ba me; le ɖusime la, ŋutsu le nu ƒãm ɖe fli me le anyigba kɔkɔ dzi.
  status: draft
alt.knotted-line:
  fr: Une corde à nœuds tendue entre deux piquets le long de lignes de riz, avec une main ouverte cotée 20 cm entre deux nœuds.
  text: Wohe ka si ŋu kɔwo le le piquet eve dome le mɔlu ƒe fliwo xa, eye asi keke si nye cm 20 le kɔ eve dome.
  status: draft
alt.depth:
  fr: Vue en coupe, une main enfonce 3 plants dans la boue jusqu'à la première articulation du doigt, cotée 2 à 3 cm.
  text: "Ba si me woɖe fia: asi le mɔluvi 3 dom ɖe eme va se ɖe asibidɛ ƒe fli gbãtɔ gbɔ, si nye cm 2 va ɖo 3."
  status: draft
alt.seed-hole:
  fr: Un trou vu en coupe dans une terre humide, coté 2 à 3 cm près d'un doigt, où une main dépose 5 grains.
  text: Do si me woɖe fia le anyigba si ƒo tsi me; ede to cm 2 va ɖo 3 le asibidɛ gbɔ, eye asi le ku 5 dem eme.
  status: draft
alt.filling:
  fr: Une cultivatrice place une jeune touffe dans le seul vide d'une ligne de riz, près du nombre 7.
  text: Nyɔnu agbledela le touffe fɛ̃ dom ɖe teƒe ƒuƒlu ɖeka si le mɔlu ƒe fli me, le xexlẽme 7 gbɔ.
  status: draft
alt.hill-shallow:
  fr: Vue en coupe, trois plants debout, les racines juste sous la surface de la boue.
  text: "Ba si me woɖe fia: mɔluvi etɔ̃ le tsitre, eye woƒe kewo le ba la te teti."
  status: draft
alt.hill-deep:
  fr: Vue en coupe, trois plants enfoncés dans la boue jusqu'à la moitié des feuilles.
  text: "Ba si me woɖe fia: mɔluvi etɔ̃ nyrɔ ɖe eme va se ɖe aŋgbawo ƒe afã."
  status: draft
alt.hill-surface:
  fr: Vue en coupe, trois plants penchés, les racines posées à l'air sur la boue.
  text: "Ba si me woɖe fia: mɔluvi etɔ̃ bɔbɔ ɖe axadzi, eye woƒe kewo le ba la dzi le ya me."
  status: draft
alt.fistful:
  fr: Vue en coupe, une grosse poignée de plants enfoncée très bas et jaunie, avec une croix, à côté d'une touffe peu profonde aux nombreuses tiges, avec une coche.
  text: "Ba si me woɖe fia: mɔluvi asiʋlo gã si de to ŋutɔ hewɔ aŋgbaɖiɖi, kple atitsoga, le touffe si mede to o, si to ati geɖe la xa, kple dzesi nyui."
  status: draft
