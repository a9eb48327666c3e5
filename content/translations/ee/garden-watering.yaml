title:
  fr: Bien arroser
  text: Tsidede nyuie
  status: draft
s1:
  fr: Vous arrosez chaque jour, mais vos plants ont encore soif.
  text: Èdea tsi gbe sia gbe, gake tsikɔ gale wò atiwo wum.
  status: draft
s2:
  fr: Souvent, l'eau mouille seulement le dessus de la terre.
  text: Zi geɖe la, anyigbaa dzi koe tsia ƒona.
  status: draft
s3:
  fr: En dessous, les racines restent au sec.
  text: Le ete la, keawo ganɔa ƒuƒuiƒe.
  status: draft
s4:
  fr: Un plant de tomate qui a soif perd ses fleurs et gâte ses fruits.
  text: Ne tsikɔ le timati wum la, eƒe seƒoƒowo gena, eye eƒe tsetsewo gblẽna.
  status: draft
s5:
  fr: Par exemple, un panier de tomates se vend 6 000 francs.
  text: Le kpɔɖeŋu me, wodzraa timati kusi ɖeka franc 6 000.
  status: draft
s6:
  fr: Trois paniers perdus, ce sont 18 000 francs en moins.
  text: Ne kusi etɔ̃ bu la, franc 18 000 ye bu ɖe wò.
  status: draft
s7:
  fr: Avant d'arroser, enfoncez tout un doigt dans la terre.
  text: Hafi nàde tsi la, tsɔ asibidɛ blibo ɖeka de anyigbaa me.
  status: draft
s8:
  fr: Si le fond est sec, prenez votre arrosoir de 10 litres.
  text: Ne ete ƒu la, tsɔ wò arrosoir si xɔa lita 10.
  status: draft
s9:
  fr: Voici l'eau qu'il faut à une planche de 10 m², dix grands pas sur un.
  text: Tsi si kpo si nye m² 10, afɔɖeɖe gã ewo le didime kple ɖeka le kekeme, hiã lae nye esi.
  status: draft
s10:
  fr: Par temps sec, donnez aux jeunes plants 3 à 4 arrosoirs par jour.
  text: Ne tsi mele dzadzam o la, de arrosoir 3 va ɖo 4 na ativi fɛ̃awo gbe sia gbe.
  status: draft
s11:
  fr: Quand ils sont grands, donnez 6 à 8 arrosoirs par jour à la planche.
  text: Ne wotsi la, de arrosoir 6 va ɖo 8 na kpoa gbe sia gbe.
  status: draft
s35:
  fr: "Pendant l'harmattan, la terre sèche plus vite : vérifiez plus souvent."
  text: "Le pepi me la, anyigba ƒuna kaba wu: kpɔe ɖa edziedzi wu."
  status: draft
s12:
  fr: Arrosez le matin, au pied des plants.
  text: De tsi le ŋdi me, ɖe atiawo te.
  status: draft
s13:
  fr: Des feuilles mouillées la nuit tombent vite malades.
  text: Aŋgba siwo ƒo tsi le zã me la léa dɔ kaba.
  status: draft
s14:
  fr: Sur le sable, partagez l'eau entre le matin et le milieu de l'après-midi.
  text: Le ƒutake dzi la, ma tsia ɖe ŋdi kple ŋdɔ megbe ƒe titina dome.
  status: draft
s15:
  fr: La tomate demande plus d'eau dès ses premières fleurs.
  text: Timati hiãa tsi geɖe wu tso eƒe seƒoƒo gbãtɔwo dzi.
  status: draft
s16:
  fr: Pour l'oignon, arrêtez d'arroser 1 à 2 semaines avant la récolte.
  text: Le sabala gome la, dzudzɔ tsidede kɔsiɖa 1 va ɖo 2 do ŋgɔ na nuŋeŋe.
  status: draft
s17:
  fr: Couvrez la terre de paille sèche, pour la garder humide.
  text: Tsyɔ gbe ƒuƒu anyigbaa dzi be tsi nanɔ eme.
  status: draft
s18:
  fr: Mettez 5 cm de paille, soit trois doigts d'épaisseur.
  text: Na gbe ƒuƒua natri cm 5, si nye asibidɛ etɔ̃.
  status: draft
s19:
  fr: La paille ne doit pas toucher les tiges.
  text: Mele be gbe ƒuƒua naka atiawo ŋu o.
  status: draft
s20:
  fr: N'arrosez jamais avec l'eau des caniveaux ou des égouts.
  text: Mègatsɔ caniveau me tsi alo tsi ƒoɖi si tso aƒewo me ade nukuwo gbeɖe o.
  status: draft
s21:
  fr: Ne prenez jamais un bidon ou un arrosoir qui a contenu un pesticide.
  text: Mègazã bidon alo arrosoir si me agble atike nɔ kpɔ gbeɖe o.
  status: draft
s22:
  fr: Même lavé, il garde du poison.
  text: Ne woklɔe gɔ̃ hã la, aɖi ganɔa eme.
  status: draft
s23:
  fr: Couvrez votre puits, car un enfant peut y tomber.
  text: Tu wò vudoa nu, elabena ɖevi ate ŋu age adze eme.
  status: draft
s24:
  fr: L'erreur courante, c'est de laisser sécher la planche, puis de la noyer.
  text: Vodada si bɔ enye be woagblẽ kpoa ɖi wòaƒu, eye emegbe woana tsi naɖɔ ɖe edzi.
  status: draft
s25:
  fr: Le dessous des tomates devient alors noir.
  text: Ekema timatiawo ƒe gɔme va nyɔna.
  status: draft
s26:
  fr: Aucun pesticide ne soigne cette tache.
  text: Agble atike aɖeke meɖea teƒe yibɔ sia ɖa o.
  status: draft
s27:
  fr: Pour protéger les prochains fruits, arrosez régulièrement.
  text: Be nàkpɔ tsetse siwo gbɔna ta la, de tsi edziedzi le ɖoɖo nu.
  status: draft
s28:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s29:
  fr: Enfoncez un doigt dans la terre avant d'arroser.
  text: Tsɔ asibidɛ de anyigbaa me hafi nàde tsi.
  status: draft
s30:
  fr: Arrosez le matin, au pied, avec une eau propre.
  text: De tsi dzadzɛ le ŋdi me, ɖe atiawo te.
  status: draft
s31:
  fr: Couvrez la terre de paille.
  text: Tsyɔ gbe ƒuƒu anyigbaa dzi.
  status: draft
s32:
  fr: Demain matin, arrosez une planche.
  text: Etsɔ ŋdi la, de tsi kpo ɖeka.
  status: draft
s33:
  fr: Couvrez une seule moitié avec de la paille.
  text: Tsyɔ gbe ƒuƒu eƒe afã ɖeka ko dzi.
  status: draft
s34:
  fr: Le lendemain après-midi, comparez les deux moitiés avec votre doigt.
  text: Le ŋkeke si kplɔe ɖo ƒe ŋdɔ megbe la, tsɔ wò asibidɛ sɔ afã eveawo kple wo nɔewo.
  status: draft
q1.prompt:
  fr: Une petite pluie est tombée. Comment savoir s'il faut arroser ?
  text: Tsi dza vie. Aleke nàwɔ anya ne ehiã be nàde tsi?
  status: draft
q1.a:
  fr: Je regarde le dessus de la planche.
  text: Makpɔ kpoa dzi.
  status: draft
q1.b:
  fr: J'enfonce un doigt dans la terre.
  text: Matsɔ asibidɛ ade anyigbaa me.
  status: draft
q1.c:
  fr: J'attends que les plants fanent.
  text: Malala atiawo nayrɔ.
  status: draft
q1.explanation:
  fr: La terre peut être mouillée dessus et sèche près des racines.
  text: Anyigbaa dzi ate ŋu aƒo tsi, evɔ wòaƒu le keawo gbɔ.
  status: draft
q2.prompt:
  fr: Quelle est la bonne façon d'arroser les tomates ?
  text: Mɔ nyui kae woato ade tsi timatiwo?
  status: draft
q2.a:
  fr: Le soir, sur les feuilles.
  text: Le fiẽ me, ɖe aŋgbawo dzi.
  status: draft
q2.b:
  fr: À midi, sur les fleurs.
  text: Le ŋdɔ me, ɖe seƒoƒoawo dzi.
  status: draft
q2.c:
  fr: Le matin, au pied des plants.
  text: Le ŋdi me, ɖe atiawo te.
  status: draft
q2.explanation:
  fr: L'eau va aux racines, et les feuilles restent sèches pour la nuit.
  text: Tsia yia keawo gbɔ, eye aŋgbawo nɔa ƒuƒui le zã me.
  status: draft
q3.prompt:
  fr: Le dessous de vos tomates devient noir. Que faites-vous ?
  text: Wò timatiwo ƒe gɔme le nyɔnyɔm. Nu ka nàwɔ?
  status: draft
q3.a:
  fr: J'arrose régulièrement.
  text: Made tsi edziedzi le ɖoɖo nu.
  status: draft
q3.b:
  fr: Je traite avec un pesticide.
  text: Mahlẽ agble atike ɖe wo dzi.
  status: draft
q3.c:
  fr: J'arrête d'arroser une semaine.
  text: Madzudzɔ tsidede kɔsiɖa ɖeka.
  status: draft
q3.explanation:
  fr: Cette tache vient d'un manque d'eau. Aucun pesticide ne la soigne.
  text: Tsi ƒe anyimanɔmanɔe he teƒe yibɔ sia vɛ. Agble atike aɖeke meɖenɛ ɖa o.
  status: draft
q4.prompt:
  fr: Votre arrosoir est percé. Avec quoi portez-vous l'eau ?
  text: Wò arrosoir ŋɔ. Nu ka nàtsɔ aku tsi?
  status: draft
q4.a:
  fr: Un bidon de pesticide bien lavé.
  text: Agble atike ƒe bidon si woklɔ nyuie.
  status: draft
q4.b:
  fr: Un seau qui sert seulement pour l'eau.
  text: Tɔkpɔ si wozãna na tsi ɖeɖe ko.
  status: draft
q4.c:
  fr: L'arrosoir des traitements.
  text: Arrosoir si wotsɔ hlẽa atike.
  status: draft
q4.explanation:
  fr: Même lavé, un récipient de pesticide garde du poison.
  text: Ne woklɔ nu si me agble atike nɔ gɔ̃ hã la, aɖi ganɔa eme.
  status: draft
q5.prompt:
  fr: Votre planche sèche trop vite au soleil. Que faites-vous ?
  text: Wò kpoa ƒuna kaba akpa le ŋdɔ me. Nu ka nàwɔ?
  status: draft
q5.a:
  fr: Je tasse bien la terre.
  text: Mate anyia ɖe to nyuie.
  status: draft
q5.b:
  fr: Je la noie une fois par semaine.
  text: Mana tsi naɖɔ ɖe edzi zi ɖeka le kɔsiɖa me.
  status: draft
q5.c:
  fr: Je la couvre de paille sèche.
  text: Matsyɔ gbe ƒuƒu edzi.
  status: draft
q5.explanation:
  fr: La paille protège la terre du soleil et la garde humide.
  text: Gbe ƒuƒu kpɔa anyigba ta tso ŋdɔ me, eye wònana tsi nɔa eme.
  status: draft
q6.prompt:
  fr: Vous récoltez vos oignons dans une semaine. Comment arrosez-vous ?
  text: Àho wò sabalawo le kɔsiɖa ɖeka megbe. Aleke nàde tsi wo?
  status: draft
q6.a:
  fr: J'arrête d'arroser.
  text: Madzudzɔ tsidede.
  status: draft
q6.b:
  fr: J'arrose deux fois plus.
  text: Made tsi wòadzi ɖe edzi zi eve.
  status: draft
q6.c:
  fr: J'arrose comme d'habitude.
  text: Made tsi abe tsã ene.
  status: draft
q6.explanation:
  fr: Un oignon récolté bien sec se garde plus longtemps.
  text: Sabala si ƒu nyuie hafi woho la nɔa anyi didina wu.
  status: draft
q7.prompt:
  fr: Quand la tomate demande-t-elle le plus d'eau ?
  text: Ɣekaɣi timati hiãa tsi wu?
  status: draft
q7.a:
  fr: Dans la pépinière.
  text: Le pépinière me.
  status: draft
q7.b:
  fr: Dès ses premières fleurs.
  text: Tso eƒe seƒoƒo gbãtɔwo dzi.
  status: draft
q7.c:
  fr: Quand elle a quatre feuilles.
  text: Ne eto aŋgba ene.
  status: draft
q7.explanation:
  fr: Si l'eau manque à ce moment, les fleurs tombent sans donner de fruits.
  text: Ne tsi mesu le ɣemaɣi o la, seƒoƒoawo gena, eye wometsena o.
  status: draft
alt.finger-test:
  fr: Un doigt s'enfonce dans deux terres vues en coupe, l'une mouillée seulement en surface avec une croix, l'autre mouillée jusqu'aux racines avec une coche.
  text: "Asibidɛ le anyigba eve siwo me woɖe fia me: ɖeka dzi koe ƒo tsi, kple atitsoga; evelia ƒo tsi va ɖo keawo gbɔ, kple dzesi nyui."
  status: draft
alt.cans-per-bed:
  fr: Quatre arrosoirs de 10 litres sont alignés devant une planche de jeunes plants, et huit devant une planche de grands plants de tomate.
  text: Arrosoir ene siwo xɔa lita 10 le fli me le ativi fɛ̃wo ƒe kpo ŋgɔ, eye enyi le timati gãwo ƒe kpo ŋgɔ.
  status: draft
alt.at-the-foot:
  fr: Une maraîchère arrose le pied d'un plant de tomate au soleil levant avec une coche, et à côté un arrosoir mouille les feuilles sous la lune avec une croix.
  text: Nyɔnu agbledela aɖe le tsi dem ɖe timati te esime ɣe le dzedzem, kple dzesi nyui; le exa la, arrosoir le tsi kɔm ɖe aŋgbawo dzi le ɣleti te, kple atitsoga.
  status: draft
alt.mulch:
  fr: Une planche vue en coupe est sèche et fendue sur sa moitié nue, sombre et humide sous 5 cm de paille écartée des tiges.
  text: "Kpo si me woɖe fia: eƒe afã si le ƒuƒlu la ƒu hedze, eye afã si le gbe ƒuƒu cm 5 si meka atiawo ŋu o te la nyɔ heƒo tsi."
  status: draft
alt.clean-water:
  fr: Un puits couvert et son arrosoir portent une coche, tandis qu'un caniveau d'eau grise et un bidon à tête de mort portent chacun une croix.
  text: Dzesi nyui le vudo si nu wotu kple eƒe arrosoir ŋu, ke atitsoga le caniveau si me tsi ƒoɖi le kple bidon si ŋu ametakoli le la ŋu.
  status: draft
alt.blossom-end-rot:
  fr: Trois tomates sur leur branche sont vues de près, dont deux avec une large tache noire et creuse sous le fruit.
  text: Timati etɔ̃ le woƒe alɔdze ŋu, eye teƒe yibɔ gã si de do la le eve ƒe gɔme.
  status: draft
alt.thirsty:
  fr: Un plant de tomate fané perd ses fleurs jaunes sur une terre fendue, près de trois paniers vides.
  text: Timati si yrɔ ƒe seƒoƒo aŋgbaɖiɖiwo le gegem ɖe anyigba si dze dzi, le kusi ƒuƒlu etɔ̃ gbɔ.
  status: draft
