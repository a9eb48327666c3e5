title:
  fr: Désherber et soigner les jeunes plants
  text: Gbeŋɔŋlɔ kple beléle na ativiwo
  status: draft
s1:
  fr: Pendant les pluies, l'herbe pousse plus vite que le jeune cacaoyer.
  text: Le tsidzaŋɔli la, gbe tsina kaba wu kokoti fɛ̃.
  status: draft
s2:
  fr: Elle lui prend son eau et sa nourriture.
  text: Exɔa eƒe tsi kple eƒe nuɖuɖu le esi.
  status: draft
s3:
  fr: Affaibli, le plant supporte mal la saison sèche.
  text: Ne ativia gbɔdzɔ la, menɔa te nyuie le dzomeŋɔli o.
  status: draft
s4:
  fr: Sur dix plants, environ deux meurent pendant les deux premières saisons sèches.
  text: Le ativi ewo me la, abe eve ene kuna le dzomeŋɔli eve gbãtɔwo me.
  status: draft
s5:
  fr: Sans remplaçants, cela fera près de deux sacs perdus sur dix.
  text: Ne mèɖɔli wo o la, kotoku eve kloe abu le ewo me.
  status: draft
s6:
  fr: Gardez donc des plants en pépinière.
  text: Eya ta gblẽ ativi aɖewo ɖe pépinière me.
  status: draft
s7:
  fr: Remplacez les morts dès les pluies suivantes.
  text: Ɖɔli esiwo ku la ne tsi gadze dzadza ko.
  status: draft
s8:
  fr: Désherbez au moins trois fois par an, et plus souvent dans un jeune champ.
  text: Ŋlɔ gbe zi etɔ̃ teti le ƒe me, eye wòawu nenema le agble yeye me.
  status: draft
s9:
  fr: Passez avant que l'herbe dépasse les plants.
  text: Ŋlɔe hafi gbea nakɔ wu ativiawo.
  status: draft
s10:
  fr: Autour de la tige, arrachez l'herbe à la main sur 50 cm, un demi-pas.
  text: Ho gbe kple asi ƒo xlã atia cm 50, si nye afɔɖeɖe afã.
  status: draft
s11:
  fr: Entre les lignes, fauchez au coupe-coupe et laissez l'herbe au sol.
  text: Le fliawo dome la, tsɔ coupe-coupe lã gbea, eye nàgblẽe ɖe anyigba.
  status: draft
s36:
  fr: Le coupe-coupe est réservé aux adultes, et reste loin des tiges.
  text: Ame tsitsiwo koe azã coupe-coupe, eye mele be wòate ɖe atiawo ŋu o.
  status: draft
s12:
  fr: Avant la fin des pluies, étalez des herbes sèches autour de chaque plant.
  text: Hafi tsidzaŋɔli nawu enu la, kaka gbe ƒuƒu ƒo xlã ativi ɖe sia ɖe.
  status: draft
s13:
  fr: "C'est le paillage : il garde la terre fraîche."
  text: "Esiae woyɔna be paillage: enana anyigba nɔa fafɛ."
  status: draft
s14:
  fr: Faites une couche de 10 cm, la largeur d'une main.
  text: Na wòatri cm 10, si nye asiƒome ɖeka.
  status: draft
s15:
  fr: Laissez aussi une main de vide entre la paille et la tige.
  text: Gblẽ teƒe ƒuƒlu asiƒome ɖeka hã ɖe gbe ƒuƒua kple atia dome.
  status: draft
s16:
  fr: Soulevez parfois la paille pour chercher les termites.
  text: Kɔ gbe ƒuƒua ɖe dzi ɣeaɖewoɣi nàkpɔ be babawo li hã.
  status: draft
s17:
  fr: Les deux premières années, cultivez de l'arachide ou du soja entre les lignes.
  text: Le ƒe eve gbãtɔwo me la, ƒã azi alo soja ɖe fliawo dome.
  status: draft
s18:
  fr: Gardez le manioc et les plantes grimpantes loin des cacaoyers.
  text: Na agbeli kple nuku siwo liaa ati la nanɔ adzɔge tso kokotiawo gbɔ.
  status: draft
s19:
  fr: Si la tête d'un plant sèche, plusieurs pousses sortent.
  text: Ne ativi aɖe ƒe ta ƒu la, alɔ yeye geɖe dona.
  status: draft
s20:
  fr: Quand elles sont longues comme la main, gardez seulement la plus forte.
  text: Ne wodidi abe asi ene la, gblẽ sesẽtɔ ko ɖi.
  status: draft
s21:
  fr: Un seul feu de brousse peut détruire tout votre champ.
  text: Gbedzo ɖeka pɛ ate ŋu agblẽ wò agble bliboa.
  status: draft
s22:
  fr: "Avant l'harmattan, nettoyez une bande tout autour du champ : c'est le pare-feu."
  text: "Hafi pepi naɖo la, kɔ teƒe aɖe ƒo xlã agblea: eyae nye pare-feu, si xea mɔ na dzo."
  status: draft
s23:
  fr: Donnez-lui 5 à 10 m de large, soit cinq à dix grands pas.
  text: Na wòakeke mita 5 va ɖo 10, si nye afɔɖeɖe gã atɔ̃ va ɖo ewo.
  status: draft
s24:
  fr: Ne laissez aucune herbe sèche sur cette bande.
  text: Mègagblẽ gbe ƒuƒu aɖeke ɖe teƒe sia o.
  status: draft
s25:
  fr: L'erreur, c'est de piocher ou de faire des buttes près du cacaoyer.
  text: Vodadaa enye be woaku anyigba alo aƒo kpo le kokotia gbɔ.
  status: draft
s26:
  fr: Ses petites racines courent juste sous la surface, et la houe les coupe.
  text: Eƒe ke suewo nɔa anyigba te teti, eye kodzoe lãa wo.
  status: draft
s27:
  fr: N'utilisez pas d'herbicide dans votre cacaoyère.
  text: Mègazã atike si wua gbe le wò kokogble me o.
  status: draft
s28:
  fr: Le glyphosate, un produit qui tue l'herbe, est interdit au Togo.
  text: Wode se ɖe glyphosate, atike si wua gbe la nu le Togo.
  status: draft
s29:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s30:
  fr: Désherbez tôt, et à la main près de la tige.
  text: Ŋlɔ gbe kaba, eye nàhoe kple asi le atia gbɔ.
  status: draft
s31:
  fr: Avant la saison sèche, paillez et faites le pare-feu.
  text: Hafi dzomeŋɔli naɖo la, tsyɔ gbe ƒuƒu anyigba, eye nàwɔ pare-feu.
  status: draft
s32:
  fr: Remplacez chaque plant mort aux pluies suivantes.
  text: Ɖɔli ativi ɖe sia ɖe si ku la le tsidzaŋɔli si kplɔe ɖo me.
  status: draft
s33:
  fr: Cette semaine, désherbez et paillez vingt plants.
  text: Le kɔsiɖa sia me la, ŋlɔ gbe le ativi blaeve ŋu, eye nàkaka gbe ƒuƒu aƒo xlã wo.
  status: draft
s34:
  fr: Mettez un piquet à chaque place vide du champ.
  text: Tu piquet ɖe teƒe ƒuƒlu ɖe sia ɖe le agblea me.
  status: draft
s35:
  fr: "Comptez les piquets : c'est le nombre de plants à préparer."
  text: "Xlẽ piquet-awo: eyae nye ativi agbɔsɔsɔ si nàdzra ɖo."
  status: draft
q1.prompt:
  fr: L'herbe pousse contre la tige d'un jeune plant. Comment l'enlevez-vous ?
  text: Gbe mie ɖe ativi aɖe ŋu pɛpɛpɛ. Aleke nàɖee ɖa?
  status: draft
q1.a:
  fr: Avec le coupe-coupe.
  text: Kple coupe-coupe.
  status: draft
q1.b:
  fr: Avec la houe.
  text: Kple kodzoe.
  status: draft
q1.c:
  fr: À la main.
  text: Kple asi.
  status: draft
q1.explanation:
  fr: Près du plant, un outil blesse la tige ou les racines.
  text: Le ativia gbɔ la, dɔwɔnu dea abi atia alo keawo ŋu.
  status: draft
q2.prompt:
  fr: La saison sèche approche. Quel plant est bien préparé ?
  text: Dzomeŋɔli gbɔna. Ativi kae wodzra ɖo nyuie?
  status: draft
q2.a:
  fr: Ce plant.
  text: Ativi sia.
  status: draft
q2.b:
  fr: Ce plant.
  text: Ativi sia.
  status: draft
q2.c:
  fr: Ce plant.
  text: Ativi sia.
  status: draft
q2.explanation:
  fr: La paille garde la terre fraîche, sans toucher la tige.
  text: Gbe ƒuƒua nana anyigba nɔa fafɛ, eye mekaa atia ŋu o.
  status: draft
q3.prompt:
  fr: Combien de fois par an faut-il désherber, au moins ?
  text: Zi neni teti wòle be woaŋlɔ gbe le ƒe ɖeka me?
  status: draft
q3.a:
  fr: Une fois.
  text: Zi ɖeka.
  status: draft
q3.b:
  fr: Deux fois.
  text: Zi eve.
  status: draft
q3.c:
  fr: Trois fois.
  text: Zi etɔ̃.
  status: draft
q3.explanation:
  fr: L'herbe repousse vite et prend l'eau des plants. Un jeune champ demande encore plus de passages.
  text: Gbe gatona kaba, eye wòxɔa ativiawo ƒe tsi. Agble yeye hiã gbeŋɔŋlɔ wu nenema.
  status: draft
q4.prompt:
  fr: En février, vous trouvez dix plants morts. Que faites-vous ?
  text: Le dzodze (février) me la, èkpɔ ativi ewo siwo ku. Nu ka nàwɔ?
  status: draft
q4.a:
  fr: Je replante dès demain matin.
  text: Mado bubuwo etsɔ ŋdi.
  status: draft
q4.b:
  fr: Je laisse les vides.
  text: Magblẽ teƒeawo ɖi ƒuƒlu.
  status: draft
q4.c:
  fr: Je replante aux pluies.
  text: Mado bubuwo le tsidzaŋɔli.
  status: draft
q4.explanation:
  fr: Un remplaçant a besoin des pluies pour s'enraciner.
  text: Ativi yeyea hiã tsidzadza hafi ato ke.
  status: draft
q5.prompt:
  fr: Vous voulez cultiver entre vos jeunes cacaoyers. Que choisissez-vous ?
  text: Èdi be yeado nu ɖe yeƒe kokoti fɛ̃wo dome. Nu ka nàtia?
  status: draft
q5.a:
  fr: Du manioc.
  text: Agbeli.
  status: draft
q5.b:
  fr: De l'arachide.
  text: Azi.
  status: draft
q5.c:
  fr: Du haricot grimpant.
  text: Ayi si liaa ati.
  status: draft
q5.explanation:
  fr: L'arachide reste basse et laisse grandir les cacaoyers.
  text: Azi mekɔna o, eye wòɖea mɔ kokotiawo tsina.
  status: draft
q6.prompt:
  fr: L'harmattan approche et la brousse sèche. Comment protégez-vous le champ ?
  text: Pepi gbɔna, eye gbea le ƒuƒum. Aleke nàkpɔ agblea ta?
  status: draft
q6.a:
  fr: Je nettoie une large bande autour.
  text: Makɔ teƒe keke aɖe aƒo xlãe.
  status: draft
q6.b:
  fr: J'entasse l'herbe en bordure.
  text: Maƒo kɔ gbe ɖe eto.
  status: draft
q6.c:
  fr: Je pose une clôture de palmes.
  text: Matɔ kpɔ kple deʋayawo.
  status: draft
q6.explanation:
  fr: Sur une bande propre, le feu ne trouve rien à brûler.
  text: Le teƒe si wokɔ la, dzo mekpɔa naneke si wòafiã o.
  status: draft
q7.prompt:
  fr: Un plant a perdu sa tête. Trois longues pousses sont sorties. Lesquelles gardez-vous ?
  text: Ativi aɖe ƒe ta ku. Alɔ yeye didi etɔ̃ do. Kawoe nàgblẽ ɖi?
  status: draft
q7.a:
  fr: La plus forte.
  text: Sesẽtɔ.
  status: draft
q7.b:
  fr: Les trois.
  text: Etɔ̃awo katã.
  status: draft
q7.c:
  fr: Les deux plus basses.
  text: Eve siwo le anyime wu.
  status: draft
q7.explanation:
  fr: La pousse la plus forte devient le nouveau tronc.
  text: Alɔ yeye sesẽtɔ zua atikpo yeyea.
  status: draft
q8.prompt:
  fr: Où sont la plupart des petites racines du cacaoyer ?
  text: Afi ka kokoti ƒe ke sue akpa gãtɔ nɔna?
  status: draft
q8.a:
  fr: Très loin dans le sol.
  text: Le tome ʋĩi.
  status: draft
q8.b:
  fr: Juste sous la surface.
  text: Le anyigba te teti.
  status: draft
q8.c:
  fr: Au bout de la grande racine.
  text: Le ke gã la ƒe nuwuƒe.
  status: draft
q8.explanation:
  fr: Voilà pourquoi la houe les coupe si facilement.
  text: Esia tae kodzoe lãa wo bɔbɔe nenema ɖo.
  status: draft
q9.prompt:
  fr: L'herbe monte entre vos lignes. Que faites-vous ?
  text: Gbe le tsitsim le wò fliwo dome. Nu ka nàwɔ?
  status: draft
q9.a:
  fr: Je racle tout à la houe.
  text: Matsɔ kodzoe aŋlɔ wo katã ɖa.
  status: draft
q9.b:
  fr: Je la fauche et je la laisse au sol.
  text: Malãe, eye magblẽe ɖe anyigba.
  status: draft
q9.c:
  fr: J'attends qu'elle cache les plants.
  text: Malala wòatsyɔ ativiawo dzi.
  status: draft
q9.explanation:
  fr: Fauchée tôt, l'herbe couvre la terre sans gêner les plants.
  text: Ne wolã gbea kaba la, etsyɔa anyigba dzi, eye meɖea fu na ativiawo o.
  status: draft
q10.prompt:
  fr: Un vendeur vous propose du glyphosate contre l'herbe. Que faites-vous ?
  text: Nudzrala aɖe be nàxɔ glyphosate atsɔ awu gbe. Nu ka nàwɔ?
  status: draft
q10.a:
  fr: Je le refuse.
  text: Nyemaxɔe o.
  status: draft
q10.b:
  fr: Je l'utilise entre les lignes.
  text: Mazãe le fliawo dome.
  status: draft
q10.c:
  fr: Je l'essaie en bordure.
  text: Matee kpɔ le agblea to.
  status: draft
q10.explanation:
  fr: Ce produit est interdit au Togo. Désherbez à la main et au coupe-coupe.
  text: Wode se ɖe atike sia nu le Togo. Ɖe gbe kple asi kple coupe-coupe.
  status: draft
alt.smothered:
  fr: Un jeune cacaoyer jauni disparaît sous les herbes et les lianes, à côté d'un plant vigoureux dans un rond propre.
  text: Kokoti fɛ̃ si wɔ aŋgbaɖiɖi la bu ɖe gbewo kple kawo te, le ativi sesẽ si le teƒe nogo si wokɔ me la xa.
  status: draft
alt.gaps:
  fr: Dix places en deux lignes, huit avec un jeune cacaoyer et deux vides marquées d'un piquet, vers lesquelles une planteuse apporte un plant en sachet.
  text: "Teƒe ewo le fli eve me: kokoti fɛ̃ le enyi me, eye piquet le eve siwo le ƒuƒlu me; nyɔnu agbledela aɖe tsɔ ativi le kotokuvi me yina wo gbɔ."
  status: draft
alt.ring:
  fr: Une planteuse arrache l'herbe à la main dans un rond marqué 50 cm autour d'un plant, tandis qu'un homme fauche au coupe-coupe loin derrière.
  text: Nyɔnu agbledela aɖe le gbe hom kple asi cm 50 ƒo xlã ativi, eye ŋutsu aɖe le gbe lãm kple coupe-coupe le megbe ʋĩi.
  status: draft
alt.roots:
  fr: Le sol en coupe montre les fines racines d'un cacaoyer juste sous la surface, tranchées par une houe marquée d'une croix.
  text: "Anyigba si me woɖe fia: kokoti ƒe ke suewo le anyigba te teti, eye kodzoe si ŋu atitsoga le la lã wo."
  status: draft
alt.mulch:
  fr: Un jeune cacaoyer au centre d'un anneau d'herbes sèches marqué 10 cm d'épaisseur, avec une main posée dans l'espace libre autour de la tige.
  text: Gbe ƒuƒu si tri cm 10 ƒo xlã kokoti fɛ̃, eye asi aɖe le teƒe ƒuƒlu si ƒo xlã atia.
  status: draft
alt.firebreak:
  fr: Une large bande de terre nue, marquée de 5 à 10 m, sépare un feu de brousse d'une jeune cacaoyère verte.
  text: Anyigba ƒuƒlu si keke mita 5 va ɖo 10 le gbedzo kple kokogble yeye mumu dome.
  status: draft
alt.mulch-ring:
  fr: Un jeune cacaoyer entouré d'un anneau de paille, avec un espace libre autour de la tige.
  text: Gbe ƒuƒu ƒo xlã kokoti fɛ̃, eye teƒe ƒuƒlu ƒo xlã atia.
  status: draft
alt.mulch-heap:
  fr: Un jeune cacaoyer avec un tas de paille qui monte contre la tige.
  text: Kokoti fɛ̃ si ƒe ati ŋu woƒo kɔ gbe ƒuƒu ɖo.
  status: draft
alt.mulch-none:
  fr: Un jeune cacaoyer sur une terre nue, sans paille.
  text: Kokoti fɛ̃ le anyigba ƒuƒlu dzi, gbe ƒuƒu manɔmee.
  status: draft
alt.intercrop:
  fr: Des arachides basses entre deux jeunes cacaoyers portent une coche, à côté d'un jeune cacaoyer étouffé par du manioc et une plante grimpante, marqué d'une croix.
  text: Dzesi nyui le azi kpui siwo le kokoti fɛ̃ eve dome ŋu, eye atitsoga le kokoti fɛ̃ si dzi agbeli kple ka vu tsyɔ ŋu.
  status: draft
