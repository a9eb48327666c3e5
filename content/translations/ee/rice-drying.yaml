title:
  fr: Sécher et stocker le paddy
  text: Paddy siasia kple edzadzraɖo
  status: draft
s1:
  fr: Le paddy, c'est le grain de riz encore dans son enveloppe.
  text: Paddy enye mɔlu ku si gale eƒe tsro me.
  status: draft
s2:
  fr: À la récolte, il contient beaucoup d'eau, même s'il paraît sec.
  text: Le nuŋeŋe me la, tsi geɖe nɔa eme, ne edze abe eƒu ene gɔ̃ hã.
  status: draft
s3:
  fr: Mis en sac ainsi, il chauffe et moisit.
  text: Ne wokɔe ɖe kotoku me nenema la, exɔa dzo, eye moisissure tona ɖe eŋu.
  status: draft
s4:
  fr: Un sac moisi est un sac perdu.
  text: Kotoku si me moisissure to ɖo la nye kotoku si bu.
  status: draft
s5:
  fr: Un paddy séché trop vite se casse au moulin et se vend moins cher.
  text: Paddy si ƒu kaba akpa la ŋena le moulin me, eye eƒe asi ɖiɖina.
  status: draft
s6:
  fr: Que votre riz vienne du bas-fond, du périmètre irrigué ou du plateau, séchez-le doucement.
  text: Eɖanye bali me, agble si me wokplɔa tsi yina me alo anyigba kɔkɔ dzie wò mɔlua tso o, siae wòaƒu blewuu.
  status: draft
s7:
  fr: Commencez le séchage dans les 24 heures après la coupe.
  text: Dze esiasia gɔme le gaƒoƒo 24 me, tso esime nèlãe.
  status: draft
s8:
  fr: Étalez le paddy sur une bâche ou une dalle propre.
  text: Kaka paddy la ɖe bâche alo ciment dzadzɛ dzi.
  status: draft
s9:
  fr: Faites une couche de 2 à 4 cm, environ deux doigts couchés.
  text: Na wòatri cm 2 va ɖo 4, abe asibidɛ eve ƒe kekeme ene.
  status: draft
s10:
  fr: Remuez-la toutes les demi-heures, pendant 2 à 3 jours.
  text: Blui le gaƒoƒo afã ɖe sia ɖe megbe, ŋkeke 2 va ɖo 3 sɔŋ.
  status: draft
s11:
  fr: Quand le soleil de midi brûle, mettez le paddy à l'ombre, surtout la semence.
  text: Ne ŋdɔ nu sẽ le ga wuieve me la, tsɔ paddy la yi vɔvɔli te, vevietɔ nukua.
  status: draft
s12:
  fr: "Rentrez-le chaque soir et avant la pluie : un grain remouillé se fend."
  text: "Lɔe yi xɔ me fiẽ sia fiẽ kple hafi tsi nadza: ku si gaƒo tsi la me dzena."
  status: draft
s13:
  fr: Un grain bien sec casse net sous la dent.
  text: Ku si ƒu nyuie la ŋena zi ɖeka ne èɖui.
  status: draft
s14:
  fr: "L'appareil du moulin est plus sûr : il doit marquer 14 pour cent d'eau, ou moins."
  text: "Kakaɖedzi le mɔ̃ si le moulin la ŋu wu: ele be wòafia tsi 14 le alafa me, alo esi mede nenema o."
  status: draft
s34:
  fr: Pour garder le paddy 8 mois ou plus, descendez à 13 pour cent.
  text: Be nàdzra paddy la ɖo ɣleti 8 alo wu nenema la, na wòaɖiɖi aɖo 13 le alafa me.
  status: draft
s15:
  fr: Balayez le magasin, et laissez refroidir le paddy avant de le mettre en sac.
  text: Kplɔ agbaxɔa me, eye nàna paddy la nafa hafi nàkɔe ɖe kotoku me.
  status: draft
s16:
  fr: Posez les sacs sur des planches surélevées, à 1 m des murs, un grand pas.
  text: Da kotokuawo ɖe ʋuƒo siwo wokɔ ɖe dzi la dzi, mita 1 tso gliawo gbɔ, si nye afɔɖeɖe gã ɖeka.
  status: draft
s17:
  fr: Toutes les 2 semaines, cherchez les insectes, les rats et l'odeur de moisi.
  text: Le kɔsiɖa 2 ɖe sia ɖe megbe la, kpɔe ɖa be nudzodzoewo, alegeliwo alo moisissure ƒe ʋeʋẽ li hã.
  status: draft
s18:
  fr: Ne mangez jamais de grain moisi, et n'en donnez pas aux animaux.
  text: Mègaɖu ku si ŋu moisissure to ɖo gbeɖe o, eye mègatsɔe na lãwo o.
  status: draft
s19:
  fr: Séchez la semence un peu plus, jusqu'à 12 pour cent.
  text: Sia nukua wòaƒu wu vie, va se ɖe 12 le alafa me.
  status: draft
s20:
  fr: Remplissez à ras bord un bidon propre, et fermez-le sans laisser passer l'air.
  text: Kɔe ɖe bidon dzadzɛ me wòayɔ banaa, eye nàtu enu ale be ya mage ɖe eme o.
  status: draft
s21:
  fr: Bien sèche, la semence se garde ainsi un an.
  text: Ne nukua ƒu nyuie la, enɔa anyi nenema ƒe ɖeka.
  status: draft
s35:
  fr: Un simple sachet, lui, laisse passer l'air.
  text: Ke kotokuvi dzro ya nana ya gena ɖe eme.
  status: draft
s22:
  fr: N'utilisez jamais un emballage de pesticide ou d'engrais.
  text: Mègazã nu si me agble atike alo aɖu nɔ kpɔ gbeɖe o.
  status: draft
s23:
  fr: N'ajoutez au grain ni insecticide du champ, ni comprimé contre les insectes.
  text: Mègatsɔ agble me atike si wua nudzodzoewo, alo comprimé si wua nudzodzoewo ade kuawo me o.
  status: draft
s36:
  fr: Ces comprimés dégagent un gaz qui peut tuer.
  text: Comprimé siawo ɖea ya aɖe si ate ŋu awu ame.
  status: draft
s24:
  fr: L'erreur, c'est de sécher le paddy sur le goudron.
  text: Vodadaa enye be woasia paddy ɖe goudron dzi.
  status: draft
s25:
  fr: La route le chauffe trop, et y mêle des cailloux.
  text: Mɔa nana wòxɔa dzo akpa, eye wòdea kpekuwo eme.
  status: draft
s26:
  fr: Ne mélangez pas non plus un lot humide avec un lot sec.
  text: Mègatsaka paddy si ƒo tsi kple esi ƒu hã o.
  status: draft
s27:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s28:
  fr: Séchez en couche mince sur une bâche, en remuant souvent.
  text: Siae ɖe bâche dzi wòanɔ lɛe, eye nànɔ eblum edziedzi.
  status: draft
s29:
  fr: Mettez en sac un paddy sec et refroidi.
  text: Kɔ paddy si ƒu hefa la ɖe kotoku me.
  status: draft
s30:
  fr: Gardez les sacs loin du sol et des murs.
  text: Na kotokuawo nate ɖa tso anyigba kple gliwo gbɔ.
  status: draft
s31:
  fr: Cette semaine, videz et balayez votre magasin.
  text: Le kɔsiɖa sia me la, ɖe nuwo katã le wò agbaxɔa me, eye nàkplɔ eme.
  status: draft
s32:
  fr: Posez des planches sur des pierres pour porter les sacs.
  text: Da ʋuƒowo ɖe kpewo dzi be woalé kotokuawo.
  status: draft
s33:
  fr: Apportez une poignée de paddy au moulin, pour faire mesurer son humidité.
  text: Tsɔ paddy asiʋlo ɖeka yi moulin, be woadzidze tsi si le eme.
  status: draft
q1.prompt:
  fr: Vous avez coupé et battu aujourd'hui. Quand commencez-vous le séchage ?
  text: Èlã mɔlua heƒoe egbe. Ɣekaɣi nàdze esiasia gɔme?
  status: draft
q1.a:
  fr: La semaine prochaine.
  text: Le kɔsiɖa si gbɔna me.
  status: draft
q1.b:
  fr: Quand tout le champ sera récolté.
  text: Ne mexa agble bliboa vɔ.
  status: draft
q1.c:
  fr: Demain au plus tard.
  text: Etsɔ si gbɔna; mele be wòatsi megbe wu nenema o.
  status: draft
q1.explanation:
  fr: Le paddy humide chauffe vite. Le séchage commence dans les 24 heures.
  text: Paddy si ƒo tsi la xɔa dzo kaba. Wodzea esiasia gɔme le gaƒoƒo 24 me.
  status: draft
q2.prompt:
  fr: Vous visitez trois magasins. Lequel garde le mieux le paddy ?
  text: Èyi ɖakpɔ agbaxɔ etɔ̃. Kae dzraa paddy ɖo nyuie wu?
  status: draft
q2.a:
  fr: Ce magasin.
  text: Agbaxɔ sia.
  status: draft
q2.b:
  fr: Ce magasin.
  text: Agbaxɔ sia.
  status: draft
q2.c:
  fr: Ce magasin.
  text: Agbaxɔ sia.
  status: draft
q2.explanation:
  fr: Loin du sol et des murs, les sacs restent secs.
  text: Ne kotokuawo te ɖa tso anyigba kple gliwo gbɔ la, wonɔa ƒuƒui.
  status: draft
q3.prompt:
  fr: Le soir tombe, et votre paddy est à moitié sec. Que faites-vous ?
  text: Zã le dodom, eye wò paddy ƒu afã. Nu ka nàwɔ?
  status: draft
q3.a:
  fr: Je le rentre sous un toit.
  text: Malɔe ayi xɔ me.
  status: draft
q3.b:
  fr: Je le laisse dehors.
  text: Magblẽe ɖe gota.
  status: draft
q3.c:
  fr: Je le mélange avec du paddy bien sec.
  text: Matsakae kple paddy si ƒu nyuie.
  status: draft
q3.explanation:
  fr: La rosée mouillerait les grains, et un grain remouillé se fend.
  text: Zãmu aƒo kuawo, eye ku si gaƒo tsi la me dzena.
  status: draft
q4.prompt:
  fr: Quelle épaisseur de paddy étalez-vous sur la bâche ?
  text: Aleke nàna paddy si nàkaka ɖe bâche dzi la natrii?
  status: draft
q4.a:
  fr: Une main debout.
  text: Asi si le tsitre ƒe kɔkɔme.
  status: draft
q4.b:
  fr: Un tas épais, au milieu.
  text: Kɔ titri ɖeka, le titina.
  status: draft
q4.c:
  fr: Environ deux doigts couchés.
  text: Abe asibidɛ eve ƒe kekeme ene.
  status: draft
q4.explanation:
  fr: Une couche de 2 à 4 cm sèche de façon régulière.
  text: Ne etri cm 2 va ɖo 4 la, eƒuna sɔsɔe.
  status: draft
q5.prompt:
  fr: Vous cherchez où sécher votre paddy. Que choisissez-vous ?
  text: Èle afi si nàsia wò paddy ɖo dim. Nu ka nàtia?
  status: draft
q5.a:
  fr: Une bâche propre.
  text: Bâche dzadzɛ.
  status: draft
q5.b:
  fr: Le goudron bien chaud.
  text: Goudron si xɔ dzo nyuie.
  status: draft
q5.c:
  fr: La terre nue de la cour.
  text: Xɔxɔnu ƒe anyigba ƒuƒlu.
  status: draft
q5.explanation:
  fr: Sur une bâche, le paddy sèche doucement, sans cailloux.
  text: Le bâche dzi la, paddy ƒuna blewuu, eye kpeku menɔa eme o.
  status: draft
q6.prompt:
  fr: Votre paddy est sec, mais encore chaud de soleil. Que faites-vous ?
  text: Wò paddy ƒu, gake ŋdɔ ƒe dzoxɔxɔ gale eme. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: Je le mets vite en sac.
  text: Makɔe ɖe kotoku me kaba.
  status: draft
q6.b:
  fr: Je l'asperge d'eau.
  text: Mahlẽ tsi ɖe edzi.
  status: draft
q6.c:
  fr: Je le laisse d'abord refroidir.
  text: Mana wòafa gbã.
  status: draft
q6.explanation:
  fr: Un paddy mis en sac tout chaud devient humide et peut moisir.
  text: Paddy si wokɔ ɖe kotoku me dzodzoe la va ƒoa tsi, eye moisissure ate ŋu ato ɖe eŋu.
  status: draft
q7.prompt:
  fr: Vous trouvez un sac de paddy moisi. Qu'en faites-vous ?
  text: Èkpɔ paddy kotoku si me moisissure to ɖo. Nu ka nàtsɔe awɔ?
  status: draft
q7.a:
  fr: Je le jette.
  text: Matsɔe aƒu gbe.
  status: draft
q7.b:
  fr: Je le donne aux poules.
  text: Matsɔe ana koklowo.
  status: draft
q7.c:
  fr: Je le lave pour le manger.
  text: Maklɔe aɖu.
  status: draft
q7.explanation:
  fr: Le grain moisi peut rendre malades les personnes et les animaux.
  text: Ku si ŋu moisissure to ɖo la ate ŋu ana amewo kple lãwo nalé dɔ.
  status: draft
q8.prompt:
  fr: Votre semence est bien sèche. Dans quoi la gardez-vous ?
  text: Wò nukua ƒu nyuie. Nu ka mee nàdzrae ɖo ɖo?
  status: draft
q8.a:
  fr: Un simple sachet noué.
  text: Kotokuvi dzro si nu wobla.
  status: draft
q8.b:
  fr: Un ancien bidon de pesticide, bien lavé.
  text: Agble atike ƒe bidon xoxo si woklɔ nyuie.
  status: draft
q8.c:
  fr: Un bidon propre, plein et fermé.
  text: Bidon dzadzɛ si yɔ, eye wotu enu.
  status: draft
q8.explanation:
  fr: Sans air, les insectes meurent. Un bidon de pesticide reste toujours dangereux.
  text: Ne ya meli o la, nudzodzoewo kuna. Afɔku nɔa agble atike ƒe bidon ŋu ɖaa.
  status: draft
q9.prompt:
  fr: Comment est un grain bien sec sous la dent ?
  text: Aleke ku si ƒu nyuie nɔna ne èɖui?
  status: draft
q9.a:
  fr: Il reste mou.
  text: Enɔa bɔbɔe.
  status: draft
q9.b:
  fr: Il casse d'un coup net.
  text: Eŋena zi ɖeka.
  status: draft
q9.c:
  fr: Il s'écrase comme une pâte.
  text: Etuna abe amɔ ene.
  status: draft
q9.explanation:
  fr: Un grain mou contient encore trop d'eau. Bien sec, il casse net.
  text: Tsi gasɔ gbɔ akpa le ku bɔbɔe me. Ne eƒu nyuie la, eŋena zi ɖeka.
  status: draft
q10.prompt:
  fr: Quand remuez-vous le paddy qui sèche ?
  text: Ɣekaɣi nàblu paddy si nèsia?
  status: draft
q10.a:
  fr: Une fois par jour.
  text: Zi ɖeka le ŋkeke ɖeka me.
  status: draft
q10.b:
  fr: Toutes les demi-heures.
  text: Le gaƒoƒo afã ɖe sia ɖe megbe.
  status: draft
q10.c:
  fr: Le dernier jour.
  text: Le ŋkeke mamlɛtɔ dzi.
  status: draft
q10.explanation:
  fr: Remués souvent, tous les grains sèchent à la même vitesse.
  text: Ne woblu kuawo edziedzi la, wo katã ƒuna le ɣeyiɣi ɖeka me.
  status: draft
alt.mouldy-sack:
  fr: Un sac de paddy posé au sol contre un mur humide, ouvert sur des grains moisis et des charançons.
  text: Paddy kotoku le anyigba le gli si ƒo tsi ŋu; enu ʋu, eye ku siwo ŋu moisissure to ɖo kple charançon-wo le eme.
  status: draft
alt.raking:
  fr: Une femme remue au râteau du paddy sur une bâche, avec un gros plan de la couche cotée 2 à 4 cm près de deux doigts.
  text: Nyɔnu le paddy blum kple râteau le bâche dzi; woɖe eƒe titrime, cm 2 va ɖo 4, fia le asibidɛ eve gbɔ.
  status: draft
alt.covering:
  fr: Une bâche de paddy abritée sous une natte en plein midi, puis le paddy rentré sous un toit, la nuit.
  text: Paddy le bâche dzi le aba ƒe vɔvɔli te le ŋdɔ ga wuieve; emegbe wolɔ paddy la yi xɔ me le zã me.
  status: draft
alt.store:
  fr: Des sacs rangés sur des palettes dans un magasin balayé, avec un passage coté 1 m le long des murs.
  text: Woɖo kotokuwo ɖe palette-wo dzi le agbaxɔ si me wokplɔ me, eye mɔ si keke mita 1 le gliawo xa.
  status: draft
alt.airtight:
  fr: Un bidon propre vu en coupe, rempli de semence jusqu'au bouchon fermé, avec un charançon arrêté dehors.
  text: Bidon dzadzɛ si me woɖe fia; nuku yɔ eme va se ɖe enu si wotu gbɔ, eye charançon tsi gota.
  status: draft
alt.road:
  fr: Du paddy étalé sur une route goudronnée, mêlé de cailloux, près d'une moto, avec une croix.
  text: Paddy si wokaka ɖe goudron mɔ dzi, si tsaka kple kpekuwo, le moto gbɔ, kple atitsoga.
  status: draft
alt.sacks-floor:
  fr: Des sacs posés à même le sol, écartés du mur.
  text: Kotokuwo le anyigba ƒuƒlu, eye wote ɖa tso glia gbɔ.
  status: draft
alt.sacks-raised:
  fr: Des sacs posés sur une palette, écartés du mur.
  text: Kotokuwo le palette dzi, eye wote ɖa tso glia gbɔ.
  status: draft
alt.sacks-wall:
  fr: Des sacs posés à même le sol, appuyés contre le mur.
  text: Kotokuwo le anyigba ƒuƒlu, eye woziɔ ɖe glia ŋu.
  status: draft
alt.cracked-grain:
  fr: Sous un soleil brûlant, un grain agrandi se fend et donne du riz cassé, avec une croix ; sous un soleil doux, un grain intact donne du riz entier, avec une coche.
  text: Le ŋdɔ sesẽ me la, ku si woɖe fia wòlolo me dze, eye wòna mɔlu si ŋe, kple atitsoga; le ŋdɔ bɔbɔe me la, ku si megblẽ o na mɔlu blibo, kple dzesi nyui.
  status: draft
