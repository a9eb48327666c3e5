title:
  fr: Réussir la pépinière
  text: Pépinière wɔwɔ nyuie
  status: draft
s1:
  fr: Un plant chétif, à la racine enroulée, tient mal au champ.
  text: Ativi gbɔdzɔ si ƒe ke xatsa la menɔa te nyuie le agble me o.
  status: draft
s2:
  fr: Il meurt souvent à la première saison sèche.
  text: Zi geɖe la, ekuna le dzomeŋɔli gbãtɔ me.
  status: draft
s3:
  fr: Tout se joue à la pépinière, là où vous élevez vos jeunes plants.
  text: Nu sia nu nɔ te ɖe pépinière, afi si nènyia wò ativiwo le la dzi.
  status: draft
s4:
  fr: Un plant mort sur dix, c'est un sac sur dix en moins aux premières récoltes.
  text: Ne ativi ɖeka ku le ewo me la, kotoku ɖeka bu le ewo me le nuŋeŋe gbãtɔwo me.
  status: draft
s5:
  fr: Il faut environ six mois pour faire un plant solide.
  text: Exɔa abe ɣleti ade ene hafi ativi sẽna.
  status: draft
s6:
  fr: Semez donc en novembre ou décembre, pour planter en mai ou juin.
  text: Eya ta ƒã wo le adeɛmekpɔxe (novembre) alo dzome (décembre) me, be nàdo wo le dame (mai) alo masa (juin) me.
  status: draft
s7:
  fr: Choisissez un endroit plat, jamais inondé, loin des cacaoyers malades.
  text: Tia teƒe gbadza si tsi meɖɔna ɖo o, le adzɔge tso kokoti siwo lé dɔ gbɔ.
  status: draft
s8:
  fr: Il faut de l'eau tout près, toute l'année.
  text: Ele be tsi nanɔ egbɔ le ƒe bliboa me.
  status: draft
s9:
  fr: Prévoyez 65 m² par hectare à planter, soit huit grands pas sur huit.
  text: Ɖo m² 65 ɖi na hectare ɖe sia ɖe si nàde, si nye afɔɖeɖe gã enyi le didime kple enyi le kekeme.
  status: draft
s10:
  fr: Pour planter un quart d'hectare, quatre grands pas sur quatre suffisent.
  text: Na hectare ƒe kuata la, afɔɖeɖe gã ene le didime kple ene le kekeme su.
  status: draft
s11:
  fr: Clôturez, puis posez un toit de palmes à 2 m, au-dessus de votre tête.
  text: Tɔ kpɔ ɖe eŋu, eye nàtsɔ deʋayawo agbã eta wòakɔ mita 2, le wò tame.
  status: draft
s12:
  fr: Prenez des sachets d'au moins 15 cm sur 25, hauts comme un avant-bras.
  text: Zã kotokuvi siwo keke cm 15 eye wokɔ 25 teti, siwo kɔ abe tso abɔkuglui va ɖo alɔnu ene.
  status: draft
s33:
  fr: "Les petits sachets d'eau à boire sont trop courts : la racine s'y enroule."
  text: "Tsinono ƒe kotokuvi suewo le kpuie akpa: kea xatsana le wo me."
  status: draft
s13:
  fr: Percez leur moitié basse, pour laisser sortir l'eau.
  text: Ŋɔ woƒe afã si le ete be tsi nado.
  status: draft
s14:
  fr: Remplissez-les de terre noire tamisée.
  text: Tsɔ anyi yibɔ si wosra la yɔ wo.
  status: draft
s15:
  fr: Semez une seule fève par sachet, le gros bout en bas.
  text: Ƒã ku ɖeka ko ɖe kotokuvi ɖe sia ɖe me, eƒe nu lolotɔ natrɔ ɖe anyi.
  status: draft
s16:
  fr: Si vous hésitez, couchez la fève à plat.
  text: Ne mèka ɖe edzi o la, tsɔ kua mlɔ anyi.
  status: draft
s17:
  fr: Couvrez avec 1 à 2 cm de terre, l'épaisseur d'un doigt.
  text: Tsyɔ anyi cm 1 va ɖo 2 edzi, si nye asibidɛ ɖeka ƒe titrime.
  status: draft
s18:
  fr: Arrosez chaque jour pendant quinze jours, puis un jour sur deux.
  text: De tsi wo gbe sia gbe ŋkeke wuiatɔ̃, eye emegbe ŋkeke eve ɖe sia ɖe.
  status: draft
s19:
  fr: Pendant l'harmattan, touchez la terre chaque jour, et arrosez si elle est sèche.
  text: Le pepi me la, ka asi anyia ŋu gbe sia gbe, eye nàde tsii ne eƒu.
  status: draft
s34:
  fr: Mouillez la terre sans la noyer, sinon les racines pourrissent.
  text: Na anyia naƒo tsi, ke mègana tsi naxa ɖe edzi o; ne menye nenema o la, keawo aƒaƒã.
  status: draft
s20:
  fr: Arrachez l'herbe à la main et sortez les plants malades.
  text: Ho gbe kple asi, eye nàɖe ativi siwo lé dɔ la ɖa.
  status: draft
s21:
  fr: Soulevez parfois les sachets, pour empêcher les racines d'entrer dans le sol.
  text: Kɔ kotokuviawo ɖe dzi ɣeaɖewoɣi be keawo nagage ɖe anyigba me o.
  status: draft
s22:
  fr: "L'erreur, c'est de sortir d'un coup les plants de l'ombre : le soleil les brûle."
  text: "Vodadaa enye be woaɖe ativiawo le vɔvɔli te zi ɖeka: ŋdɔ fiãa wo."
  status: draft
s23:
  fr: Un mois avant de planter, retirez peu à peu des palmes du toit.
  text: Ɣleti ɖeka hafi nàdo wo la, nɔ deʋaya aɖewo ɖem le eta vivivi.
  status: draft
s24:
  fr: Un bon plant atteint 60 cm, un peu plus que votre genou.
  text: Ativi nyui kɔna ɖoa cm 60, ewua wò klo vie.
  status: draft
s25:
  fr: Sa tige est grosse comme un stylo.
  text: Eƒe ati lolona abe nuŋlɔti ene.
  status: draft
s26:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s27:
  fr: Installez la pépinière à l'ombre, près de l'eau.
  text: Wɔ pépinière la ɖe vɔvɔli te, le tsi gbɔ.
  status: draft
s28:
  fr: Semez le gros bout en bas, dans un grand sachet percé.
  text: Ƒã kua, eƒe nu lolotɔ natrɔ ɖe anyi, ɖe kotokuvi gã si woŋɔ me.
  status: draft
s29:
  fr: Habituez doucement les plants à la lumière.
  text: Na kekeli nama ativiawo vivivi.
  status: draft
s30:
  fr: Remplissez et semez vingt sachets.
  text: Tsɔ anyi yɔ kotokuvi blaeve, eye nàƒã ku ɖe wo me.
  status: draft
s31:
  fr: Après deux semaines, comptez les plants sortis.
  text: Le kɔsiɖa eve megbe la, xlẽ ativi siwo mie.
  status: draft
s32:
  fr: Avec des fèves fraîches, vous en aurez environ dix-huit.
  text: Ne kuawo le mumu la, àkpɔ abe wuienyi ene.
  status: draft
q1.prompt:
  fr: Vous voulez planter en mai. Quand semez-vous ?
  text: Èdi be yeado ativiawo le dame (mai) me. Ɣekaɣi nàƒã kuawo?
  status: draft
q1.a:
  fr: En novembre.
  text: Le adeɛmekpɔxe (novembre) me.
  status: draft
q1.b:
  fr: En mars.
  text: Le tedoxe (mars) me.
  status: draft
q1.c:
  fr: En avril.
  text: Le afɔfĩe (avril) me.
  status: draft
q1.explanation:
  fr: Il faut environ six mois pour faire un plant solide.
  text: Exɔa abe ɣleti ade ene hafi ativi sẽna.
  status: draft
q2.prompt:
  fr: Vous cherchez une place pour la pépinière. Laquelle choisissez-vous ?
  text: Èle teƒe dim na pépinière la. Kae nàtia?
  status: draft
q2.a:
  fr: Près d'un ruisseau sec en janvier.
  text: Tɔʋu si miena le dzove (janvier) me la gbɔ.
  status: draft
q2.b:
  fr: Près d'un puits toujours plein.
  text: Vudo si me tsi yɔna ɣesiaɣi la gbɔ.
  status: draft
q2.c:
  fr: Dans un creux inondé.
  text: Ʋe si me tsi ɖɔ ɖo la me.
  status: draft
q2.explanation:
  fr: Il faut arroser toute la saison sèche, sans noyer les plants.
  text: Ele be nàde tsi le dzomeŋɔli bliboa me, gake tsi naganyrɔ ativiawo o.
  status: draft
q3.prompt:
  fr: Vous semez. Dans quel sachet la fève est-elle bien placée ?
  text: Èle ku ƒãm. Kotokuvi ka mee woda kua ɖo nyuie?
  status: draft
q3.a:
  fr: Dans ce sachet.
  text: Kotokuvi sia me.
  status: draft
q3.b:
  fr: Dans ce sachet.
  text: Kotokuvi sia me.
  status: draft
q3.c:
  fr: Dans ce sachet.
  text: Kotokuvi sia me.
  status: draft
q3.explanation:
  fr: Le gros bout va en bas, sous un doigt de terre.
  text: Eƒe nu lolotɔ trɔna ɖe anyi, eye anyi asibidɛ ɖeka nɔa edzi.
  status: draft
q4.prompt:
  fr: Les deux bouts d'une fève se ressemblent. Que faites-vous ?
  text: Kokoku aɖe ƒe nu eveawo ɖi wo nɔewo. Nu ka nàwɔ?
  status: draft
q4.a:
  fr: Je la plante debout au hasard.
  text: Matsɔe atu tsitre ale sia ale ko.
  status: draft
q4.b:
  fr: Je la couche à plat.
  text: Matsɔe amlɔ anyi.
  status: draft
q4.c:
  fr: Je la pousse tout au fond.
  text: Matutui ayi egɔme ke.
  status: draft
q4.explanation:
  fr: Couchée à plat, la fève ne risque pas d'être à l'envers.
  text: Ne kua mlɔ anyi la, mate ŋu atu ta anyi o.
  status: draft
q5.prompt:
  fr: L'eau reste dans vos sachets après l'arrosage. Que faites-vous ?
  text: Tsi xana ɖe wò kotokuviwo me ne ède tsi vɔ. Nu ka nàwɔ?
  status: draft
q5.a:
  fr: J'ajoute de la terre.
  text: Matsɔ anyi akpee.
  status: draft
q5.b:
  fr: Je les mets au soleil.
  text: Mada wo ɖe ŋdɔ me.
  status: draft
q5.c:
  fr: Je perce le bas des sachets.
  text: Maŋɔ kotokuviawo ƒe gɔme.
  status: draft
q5.explanation:
  fr: L'eau en trop doit sortir, sinon les racines pourrissent.
  text: Ele be tsi si gbɔ eme nado; ne menye nenema o la, keawo aƒaƒã.
  status: draft
q6.prompt:
  fr: C'est l'harmattan. La terre arrosée hier est déjà sèche. Que faites-vous ?
  text: Pepi le ƒoƒom. Anyi si nède tsii etsɔ la ƒu xoxo. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: J'arrose aujourd'hui.
  text: Made tsi egbe.
  status: draft
q6.b:
  fr: J'attends demain.
  text: Malala va se ɖe etsɔ.
  status: draft
q6.c:
  fr: J'enlève le toit de palmes.
  text: Maɖe deʋayawo le eta.
  status: draft
q6.explanation:
  fr: L'harmattan sèche vite les sachets. Il faut parfois arroser chaque jour.
  text: Pepi nana kotokuviawo ƒuna kaba. Ɣeaɖewoɣi la, ele be nàde tsi gbe sia gbe.
  status: draft
q7.prompt:
  fr: Vous plantez dans un mois. Que faites-vous du toit ?
  text: Àdo ativiawo le ɣleti ɖeka megbe. Nu ka nàwɔ deʋaya siwo le eta?
  status: draft
q7.a:
  fr: Je l'éclaircis.
  text: Maɖe wo dzi akpɔtɔ.
  status: draft
q7.b:
  fr: Je le rends plus épais.
  text: Mana woatri ɖe edzi.
  status: draft
q7.c:
  fr: Je l'enlève d'un coup.
  text: Maɖe wo katã ɖa zi ɖeka.
  status: draft
q7.explanation:
  fr: Les plants s'habituent ainsi peu à peu à la lumière.
  text: Ale kekeli maa ativiawo vivivi.
  status: draft
q8.prompt:
  fr: Combien de fèves sème-t-on par sachet ?
  text: Ku nenie woƒãna ɖe kotokuvi ɖeka me?
  status: draft
q8.a:
  fr: Deux fèves.
  text: Ku eve.
  status: draft
q8.b:
  fr: Une fève.
  text: Ku ɖeka.
  status: draft
q8.c:
  fr: Trois fèves.
  text: Ku etɔ̃.
  status: draft
q8.explanation:
  fr: Chaque plant a besoin de tout son sachet.
  text: Ativi ɖe sia ɖe hiã eƒe kotokuvi bliboa.
  status: draft
q9.prompt:
  fr: Avec quoi remplit-on les sachets ?
  text: Nu ka wotsɔ yɔa kotokuviawoe?
  status: draft
q9.a:
  fr: Du sable de rivière.
  text: Tɔsisi me ke.
  status: draft
q9.b:
  fr: Du fumier frais.
  text: Lãwo ƒe mi mumu.
  status: draft
q9.c:
  fr: De la terre noire tamisée.
  text: Anyi yibɔ si wosra.
  status: draft
q9.explanation:
  fr: La terre noire nourrit le plant et laisse descendre sa racine.
  text: Anyi yibɔ naa nuɖuɖu ativia, eye wòɖea mɔ eƒe ke yia to.
  status: draft
q10.prompt:
  fr: Vous triez vos plants de six mois. Lequel est prêt pour le champ ?
  text: Èle wò ativi siwo xɔ ɣleti ade me tiam. Kae sɔ gbe na agble?
  status: draft
q10.a:
  fr: Le plus haut, à la tige toute fine.
  text: Kɔkɔtɔ si ƒe ati le lɛe ŋutɔ.
  status: draft
q10.b:
  fr: Le petit, à deux feuilles.
  text: Suetɔ si to aŋgba eve.
  status: draft
q10.c:
  fr: Celui à la tige grosse comme un stylo.
  text: Esi ƒe ati lolo abe nuŋlɔti ene.
  status: draft
q10.explanation:
  fr: Avec une tige grosse comme un stylo, le plant tient bien au champ.
  text: Ne ativia ƒe ati lolo abe nuŋlɔti ene la, enɔa te nyuie le agble me.
  status: draft
alt.taproots:
  fr: Deux sachets en coupe, l'un minuscule avec un plant chétif à racine enroulée et une croix, l'autre grand avec un plant fort à racine droite et une coche.
  text: "Kotokuvi eve siwo me woɖe fia: ativi gbɔdzɔ si ƒe ke xatsa le suetɔ me, kple atitsoga; ativi sesẽ si ƒe ke dzɔ le gãtɔ me, kple dzesi nyui."
  status: draft
alt.ready:
  fr: Un plant en sachet marqué 60 cm dépasse le genou d'une planteuse, sous un toit de palmes éclairci, avec en gros plan un stylo aussi épais que la tige.
  text: Ativi si le kotokuvi me kɔ cm 60 wu nyɔnu agbledela ƒe klo, le deʋaya siwo dzi woɖe kpɔtɔ te, eye nuŋlɔti si lolo abe atia ene le exa.
  status: draft
alt.shelter:
  fr: Une pépinière clôturée près d'un puits, sous un toit de palmes marqué 2 m, juste au-dessus d'un adulte debout.
  text: Pépinière si ŋu wotɔ kpɔ ɖo le vudo gbɔ, le deʋaya siwo kɔ mita 2 te, le ame tsitsi si tsi tre ƒe tame teti.
  status: draft
alt.bag:
  fr: Des mains remplissent de terre noire tamisée un sachet marqué 15 cm de large et 25 cm de haut, percé dans sa moitié basse.
  text: Asiwo le anyi yibɔ si wosra kɔm ɖe kotokuvi si keke cm 15 hekɔ cm 25, si ƒe afã si le ete woŋɔ la me.
  status: draft
alt.sowing:
  fr: Trois sachets en coupe montrent une fève gros bout en bas et une fève couchée, cochées, puis une fève pointe en bas, marquée d'une croix.
  text: "Kotokuvi etɔ̃ siwo me woɖe fia: dzesi nyui le ku si ƒe nu lolotɔ trɔ ɖe anyi kple ku si mlɔ anyi ŋu, eye atitsoga le ku si ƒe nu suetɔ trɔ ɖe anyi ŋu."
  status: draft
alt.watering:
  fr: Une planteuse, un arrosoir à la main, tâte du doigt la terre d'un sachet dans une rangée de jeunes plants.
  text: Nyɔnu agbledela si lé arrosoir ɖe asi la tsɔ asibidɛ le anyi si le kotokuvi me tem kpɔ le ativiwo ƒe fli me.
  status: draft
alt.bean-broad-down:
  fr: Un sachet en coupe, avec une fève juste sous la surface, le gros bout en bas.
  text: "Kotokuvi si me woɖe fia: kua le anyia te teti, eye eƒe nu lolotɔ trɔ ɖe anyi."
  status: draft
alt.bean-tip-down:
  fr: Un sachet en coupe, avec une fève juste sous la surface, la pointe en bas.
  text: "Kotokuvi si me woɖe fia: kua le anyia te teti, eye eƒe nu suetɔ trɔ ɖe anyi."
  status: draft
alt.bean-deep:
  fr: Un sachet en coupe, avec une fève tout au fond, le gros bout en bas.
  text: "Kotokuvi si me woɖe fia: kua le egɔme ke, eye eƒe nu lolotɔ trɔ ɖe anyi."
  status: draft
alt.six-months:
  fr: Une main sème une fève en sachet sous le soleil, puis six lunes numérotées mènent à un plant solide mis en terre sous la pluie.
  text: Asi aɖe le ku ƒãm ɖe kotokuvi me le ŋdɔ me, eye ɣleti ade siwo ŋu xexlẽmewo le kplɔe yi ativi sesẽ si wodo le tsidzadza me gbɔ.
  status: draft
