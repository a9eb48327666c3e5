title:
  fr: Trier et tester la semence
  text: Nuku me tiatia kple edodo kpɔ
  status: draft
s1:
  fr: Vous avez labouré et semé, mais la moitié du riz ne lève pas.
  text: Èŋlɔ anyigba heƒã nu, gake mɔlua ƒe afã memie o.
  status: draft
s2:
  fr: Pourtant, les grains semblaient beaux.
  text: Evɔ kuawo dze abe wonyo ene.
  status: draft
s3:
  fr: Après 6 mois dans un sac ordinaire, une semence peut mourir sans que cela se voie.
  text: Le ɣleti 6 megbe le kotoku dzro me la, nuku ate ŋu aku, eye womadze sii o.
  status: draft
s4:
  fr: Ressemer, c'est payer la semence deux fois et perdre de bonnes pluies.
  text: Ne ègbugbɔ nu ƒã la, àxe nukua ƒe fe zi eve, eye tsidzadza nyuiwo ato ŋuwò.
  status: draft
s33:
  fr: Par exemple, 10 kg de semence certifiée coûtaient 5 500 francs en 2023.
  text: Le kpɔɖeŋu me, nuku certifiée kg 10 xɔ franc 5 500 le ƒe 2023 me.
  status: draft
s5:
  fr: Un test gratuit vous dit si vos grains sont vivants.
  text: Dodokpɔ aɖe si mexɔa ga o la fiaa wò ne wò kuawo le agbe.
  status: draft
s6:
  fr: Faites-le un mois avant le semis, pour avoir le temps de changer de semence.
  text: Wɔe ɣleti ɖeka hafi nàƒã nu, ale be nàkpɔ ɣeyiɣi aɖɔli nukua.
  status: draft
s7:
  fr: Il sert en bas-fond, en irrigué et sur le plateau.
  text: Eɖea vi le bali me, le agble si me wokplɔa tsi yina me kple le anyigba kɔkɔ dzi.
  status: draft
s20:
  fr: Une semence colorée en rose, en bleu ou en vert porte un produit toxique.
  text: Atike si nye aɖi le nuku si ƒe amadede nye rose, bluɔ alo gbemu la ŋu.
  status: draft
s21:
  fr: Ne la mangez jamais, même lavée, et ne la donnez pas aux poules.
  text: Mègaɖui gbeɖe o, ne èklɔe gɔ̃ hã, eye mègatsɔe na koklowo o.
  status: draft
s36:
  fr: Ne la trempez ni dans un récipient de cuisine, ni dans le ruisseau.
  text: Mègadee tsi me le dzodoƒe ƒe nu aɖeke me alo le tɔʋu me o.
  status: draft
s22:
  fr: Touchez-la avec des gants et gardez-la sous clé, loin des enfants.
  text: Do asiwuiwo hafi nàka asi eŋu, eye nàtui ɖe nu me kple safui, le adzɔge tso ɖeviwo gbɔ.
  status: draft
s34:
  fr: "Après la récolte, le grain dort souvent 1 à 2 mois : attendez pour le tester."
  text: "Le nuŋeŋe megbe la, kua dɔa alɔ̃ ɣleti 1 va ɖo 2 zi geɖe: lala hafi nàdoe kpɔ."
  status: draft
s8:
  fr: Prenez des grains en haut, au milieu et au fond du sac.
  text: Tsɔ kuwo tso kotokua ƒe tame, titina kple egɔme.
  status: draft
s9:
  fr: Posez 100 grains sur un tissu mouillé, en 10 lignes de 10.
  text: Ɖo ku 100 ɖe avɔ si ƒo tsi dzi, le fli 10 me, ku 10 le fli ɖeka me.
  status: draft
s10:
  fr: Repliez le tissu et gardez-le à l'ombre.
  text: Ŋlɔ avɔa tsyɔ wo dzi, eye nàdae ɖe vɔvɔli te.
  status: draft
s11:
  fr: "Aspergez-le chaque jour : il doit rester humide, sans baigner dans l'eau."
  text: "Hlẽ tsi ɖe edzi gbe sia gbe: ele be wòanɔ tsi ƒom, gake meganyrɔ ɖe tsi me o."
  status: draft
s12:
  fr: Après 7 jours, comptez les grains qui ont une racine et une pousse.
  text: Le ŋkeke 7 megbe la, xlẽ ku siwo to ke kple alɔ yeye.
  status: draft
s13:
  fr: Avec plus de 80 grains germés, votre semence est bonne.
  text: Ne ku siwo mie wu 80 la, wò nukua nyo.
  status: draft
s14:
  fr: "Entre 60 et 80, semez davantage : 4 bols au lieu de 3."
  text: "Ne wole 60 kple 80 dome la, ƒã geɖe wu: bol 4 ɖe 3 teƒe."
  status: draft
s15:
  fr: En dessous de 60, changez de semence.
  text: Ne womede 60 o la, ɖɔli nukua.
  status: draft
s16:
  fr: Juste avant de semer, vannez la semence et enlevez les grains tachés.
  text: Teti hafi nàƒã nu la, gbɔ nukua, eye nàɖe ku siwo ŋu ɖiƒoƒo le ɖa.
  status: draft
s17:
  fr: Versez-la dans un seau d'eau propre et remuez pendant 2 minutes.
  text: Kɔe ɖe tɔkpɔ si me tsi dzadzɛ le me, eye nàblui aɖabaƒoƒo 2.
  status: draft
s18:
  fr: "Retirez les grains qui flottent : ils sont vides ou mal remplis."
  text: "Ɖe ku siwo le tsia dzi ɖa: wole ƒuƒlu, alo womeyɔ nyuie o."
  status: draft
s19:
  fr: Semez ceux du fond, sans les remettre mouillés au magasin.
  text: Ƒã esiwo le egɔme, eye mègagbugbɔ wo da ɖe agbaxɔ me esi woƒo tsi o.
  status: draft
s35:
  fr: Pour le plateau, laissez-les d'abord sécher à l'ombre.
  text: Ne anyigba kɔkɔ dzie la, na woaƒu le vɔvɔli te gbã.
  status: draft
s23:
  fr: L'erreur, c'est de croire qu'un grain qui coule va forcément germer.
  text: Vodadaa enye be woaxɔe ase be ku si yi to la amie kokoko.
  status: draft
s24:
  fr: Le seau montre seulement que le grain est plein.
  text: Ɖeko tɔkpɔa fiana be kua yɔ.
  status: draft
s25:
  fr: Seul le test du tissu montre qu'il est vivant.
  text: Avɔ me dodokpɔa koe fiana be ele agbe.
  status: draft
s26:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s27:
  fr: Testez 100 grains pendant 7 jours dans un tissu humide.
  text: Do ku 100 kpɔ ŋkeke 7 le avɔ si ƒo tsi me.
  status: draft
s28:
  fr: Une bonne semence donne plus de 80 grains germés.
  text: Le nuku nyui me la, ku siwo miena wua 80.
  status: draft
s29:
  fr: Avant le semis, retirez les grains qui flottent.
  text: Hafi nàƒã nu la, ɖe ku siwo le tsia dzi ɖa.
  status: draft
s30:
  fr: Aujourd'hui, mettez 100 grains de votre semence dans un tissu humide.
  text: Egbe la, tsɔ wò nukua ƒe ku 100 de avɔ si ƒo tsi me.
  status: draft
s31:
  fr: Placez-le hors de portée des poules et des rats.
  text: Dae ɖe afi si koklowo kple alegeliwo mate ŋu aɖo o.
  status: draft
s32:
  fr: Dans une semaine, comptez les grains germés et décidez.
  text: Le kɔsiɖa ɖeka megbe la, xlẽ ku siwo mie, eye nàtso nya me.
  status: draft
q1.prompt:
  fr: Des grains flottent dans votre seau. Qu'en faites-vous ?
  text: Ku aɖewo le tsia dzi le wò tɔkpɔa me. Nu ka nàtsɔ wo awɔ?
  status: draft
q1.a:
  fr: Je les sème en premier.
  text: Maƒã woawo gbã.
  status: draft
q1.b:
  fr: Je les trempe plus longtemps.
  text: Magblẽ wo ɖe tsia me wòadidi wu.
  status: draft
q1.c:
  fr: Je les retire.
  text: Maɖe wo ɖa.
  status: draft
q1.explanation:
  fr: Un grain qui flotte est vide ou mal rempli.
  text: Ku si le tsi dzi la le ƒuƒlu, alo meyɔ nyuie o.
  status: draft
q2.prompt:
  fr: Vous préparez le test. Où prenez-vous les grains ?
  text: Èle dzadzram ɖo ɖe dodokpɔa ŋu. Afi ka nàtsɔ kuawo le?
  status: draft
q2.a:
  fr: Sur le dessus du sac.
  text: Le kotokua tame.
  status: draft
q2.b:
  fr: Parmi les plus beaux.
  text: Le esiwo nyo wu dome.
  status: draft
q2.c:
  fr: À plusieurs endroits du sac.
  text: Le kotokua me teƒe vovovowo.
  status: draft
q2.explanation:
  fr: Le test doit ressembler à tout le sac, du haut jusqu'au fond.
  text: Ele be dodokpɔa naɖi kotoku bliboa, tso etame va ɖo egɔme.
  status: draft
q3.prompt:
  fr: Au troisième jour, votre tissu commence à sécher. Que faites-vous ?
  text: Le ŋkeke etɔ̃lia dzi la, wò avɔa dze ƒuƒu gɔme. Nu ka nàwɔ?
  status: draft
q3.a:
  fr: Je l'asperge d'un peu d'eau.
  text: Mahlẽ tsi vi aɖe ɖe edzi.
  status: draft
q3.b:
  fr: Je le laisse sécher.
  text: Mana wòaƒu.
  status: draft
q3.c:
  fr: Je le garde au fond d'un seau d'eau.
  text: Madae ɖe tɔkpɔ si me tsi le gɔme.
  status: draft
q3.explanation:
  fr: Pour germer, le grain a besoin d'humidité, mais aussi d'air.
  text: Be kua namie la, ehiã tsi, gake ehiã ya hã.
  status: draft
q4.prompt:
  fr: Vous avez testé trois semences. Quel test montre celle à semer ?
  text: Èdo nuku etɔ̃ kpɔ. Dodokpɔ kae fia esi nàƒã?
  status: draft
q4.a:
  fr: Ce test.
  text: Dodokpɔ sia.
  status: draft
q4.b:
  fr: Ce test.
  text: Dodokpɔ sia.
  status: draft
q4.c:
  fr: Ce test.
  text: Dodokpɔ sia.
  status: draft
q4.explanation:
  fr: Quand plus de 80 grains sur 100 germent, le champ lève sans grands vides.
  text: Ne ku siwo mie wu 80 le 100 me la, agblea miena, eye teƒe ƒuƒlu gãwo menɔa eme o.
  status: draft
q5.prompt:
  fr: Quand comptez-vous les grains germés ?
  text: Ɣekaɣi nàxlẽ ku siwo mie?
  status: draft
q5.a:
  fr: Dès le lendemain.
  text: Le ŋufɔke ko.
  status: draft
q5.b:
  fr: Après 7 jours.
  text: Le ŋkeke 7 megbe.
  status: draft
q5.c:
  fr: Après un mois entier.
  text: Le ɣleti blibo ɖeka megbe.
  status: draft
q5.explanation:
  fr: En une semaine, les grains vivants ont eu le temps de germer.
  text: Kɔsiɖa ɖeka sɔ na ku siwo le agbe be woamie.
  status: draft
q6.prompt:
  fr: Il vous reste de la semence colorée en rose. Qu'en faites-vous ?
  text: Nuku si ƒe amadede nye rose la susɔ ɖe asiwò. Nu ka nàtsɔe awɔ?
  status: draft
q6.a:
  fr: Je la donne aux poules.
  text: Matsɔe ana koklowo.
  status: draft
q6.b:
  fr: Je la lave bien avant de la cuisiner.
  text: Maklɔe nyuie hafi aɖae.
  status: draft
q6.c:
  fr: Je la garde enfermée sous clé.
  text: Matui ɖe nu me kple safui.
  status: draft
q6.explanation:
  fr: Cette semence porte un poison. Même lavée, elle ne se mange pas.
  text: Aɖi le nuku sia ŋu. Ne woklɔe gɔ̃ hã la, womeɖunɛ o.
  status: draft
q7.prompt:
  fr: Tous vos grains coulent au fond du seau. Que savez-vous ?
  text: Wò kuawo katã yi to le tɔkpɔa me. Nu kae nènya?
  status: draft
q7.a:
  fr: Ils vont tous germer.
  text: Wo katã woamie.
  status: draft
q7.b:
  fr: Ils sont pleins, mais restent à tester.
  text: Woyɔ, gake esusɔ be woado wo kpɔ.
  status: draft
q7.c:
  fr: Ils sont trop vieux pour le semis.
  text: Wodo xoxo akpa be woaƒã.
  status: draft
q7.explanation:
  fr: Un grain plein peut être mort. Seul le test du tissu le montre.
  text: Ku si yɔ ate ŋu anye esi ku. Avɔ me dodokpɔa koe ɖenɛ fiana.
  status: draft
q8.prompt:
  fr: Quels grains comptez-vous comme germés ?
  text: Ku kawoe nàxlẽ be womie?
  status: draft
q8.a:
  fr: Ceux qui ont gonflé.
  text: Esiwo te.
  status: draft
q8.b:
  fr: Ceux qui ont racine et pousse.
  text: Esiwo to ke kple alɔ yeye.
  status: draft
q8.c:
  fr: Ceux qui sont restés durs.
  text: Esiwo gale sesẽe.
  status: draft
q8.explanation:
  fr: Il faut une racine et une pousse pour donner un plant.
  text: Ke kple alɔ yeye siaa hiã hafi wòazu mɔluvi.
  status: draft
q9.prompt:
  fr: Votre semence a été récoltée la semaine dernière. Quand la testez-vous ?
  text: Woxa wò nukua le kɔsiɖa si va yi me. Ɣekaɣi nàdoe kpɔ?
  status: draft
q9.a:
  fr: Dans 1 à 2 mois.
  text: Le ɣleti 1 va ɖo 2 megbe.
  status: draft
q9.b:
  fr: Dès aujourd'hui.
  text: Egbe ko.
  status: draft
q9.c:
  fr: Le jour même du semis.
  text: Gbe si maƒãe tututu.
  status: draft
q9.explanation:
  fr: Un grain tout juste récolté dort souvent. Il germe mal, même s'il est vivant.
  text: Ku si woxa teti la dɔa alɔ̃ zi geɖe. Memiena nyuie o, ne ele agbe gɔ̃ hã.
  status: draft
q10.prompt:
  fr: À quel moment triez-vous la semence dans l'eau ?
  text: Ɣekaɣi nàtia nukua me le tsi me?
  status: draft
q10.a:
  fr: Juste avant de semer.
  text: Teti hafi maƒãe.
  status: draft
q10.b:
  fr: Dès la récolte.
  text: Ne mexae ko.
  status: draft
q10.c:
  fr: Avant de la ranger au magasin.
  text: Hafi madzrae ɖo ɖe agbaxɔ me.
  status: draft
q10.explanation:
  fr: Une semence mouillée ne se garde plus au magasin.
  text: Womagate ŋu adzra nuku si ƒo tsi ɖo ɖe agbaxɔ me o.
  status: draft
alt.gaps:
  fr: Un cultivateur regarde des lignes de jeune riz où il manque un plant sur deux.
  text: Agbledela le mɔluviwo ƒe fli siwo me ɖeka bu le eve ɖe sia ɖe me la kpɔm.
  status: draft
alt.sprout:
  fr: Trois grains de riz agrandis, un vide ouvert, un plein sans germe et un plein avec sa racine et sa pousse.
  text: "Mɔlu ku etɔ̃ siwo woɖe fia wololo: ɖeka le ƒuƒlu heʋu, ɖeka yɔ gake memie o, eye ɖeka yɔ heto ke kple alɔ yeye."
  status: draft
alt.grid:
  fr: Des mains rangent 100 grains de riz en 10 lignes de 10 sur un tissu humide, à l'ombre.
  text: Asiwo le mɔlu ku 100 ɖom ɖe fli 10 me, 10 le fli ɖeka me, le avɔ si ƒo tsi dzi, le vɔvɔli te.
  status: draft
alt.counts:
  fr: Trois tissus de grains plus ou moins germés, marqués 90 avec une coche, 70, et 40 avec une croix.
  text: Avɔ etɔ̃ siwo dzi kuwo mie le vovovo, siwo ŋu woŋlɔ 90 kple dzesi nyui, 70, kple 40 kple atitsoga ɖo.
  status: draft
alt.bucket:
  fr: Un seau d'eau vu en coupe, avec les grains pleins au fond et une main qui retire les grains vides en surface.
  text: "Tsi tɔkpɔ si me woɖe fia: ku siwo yɔ le egɔme, eye asi le ku ƒuƒluawo ɖem le tsia dzi."
  status: draft
alt.coloured-seed:
  fr: Des grains de semence teints en rose, à côté d'une marmite et d'une poule barrées chacune d'une croix.
  text: Nuku siwo ƒe amadede nye rose le ze kple koklo siwo dometɔ ɖe sia ɖe dzi wota atitsoga ɖo la xa.
  status: draft
alt.test-half:
  fr: Un tissu où la moitié des grains portent une racine et une pousse.
  text: Avɔ si dzi kuawo ƒe afã to ke kple alɔ yeye le.
  status: draft
alt.test-few:
  fr: Un tissu où quelques grains seulement portent une racine et une pousse.
  text: Avɔ si dzi ku ʋɛ aɖewo koe to ke kple alɔ yeye le.
  status: draft
alt.test-most:
  fr: Un tissu où presque tous les grains portent une racine et une pousse.
  text: Avɔ si dzi kuawo katã kloe to ke kple alɔ yeye le.
  status: draft
alt.paying-twice:
  fr: Un cultivateur tend des billets pour un deuxième sac de semence, devant un premier sac vide et un champ presque nu.
  text: Agbledela le ga nam ɖe nuku kotoku evelia ta, le kotoku gbãtɔ si le ƒuƒlu kple agble si me naneke mele kloe o la ŋgɔ.
  status: draft
