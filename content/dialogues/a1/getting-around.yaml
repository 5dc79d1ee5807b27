- id: d-3000
  level: A1
  topic: Getting Around
  title: Looking for the subway
  voices: { Jimin: female, Man: male }
  sentences:
    - id: s-3000-00
      speaker: Jimin
      english: Excuse me, where's the subway station?
      korean: 실례지만 지하철역이 어디예요?
    - id: s-3000-01
      speaker: Man
      english: Go straight for two blocks.
      korean: 두 블록 쭉 가세요.
      notes:
        - phrase: Go straight
          meaning: 쭉 가세요
          explanation: 얼마나 갈지는 뒤에 for를 붙여 말해요.
    - id: s-3000-02
      speaker: Man
      english: Then turn left at the bank.
      korean: 그리고 은행에서 왼쪽으로 도세요.
      notes:
        - phrase: turn left at
          meaning: ~에서 왼쪽으로 돌다
          explanation: 도는 지점의 건물 앞에는 at을 써요.
    - id: s-3000-03
      speaker: Jimin
      english: Two blocks, then left. Is it far?
      korean: 두 블록 가서 왼쪽이요. 멀어요?
    - id: s-3000-04
      speaker: Man
      english: No, about five minutes.
      korean: 아뇨, 5분쯤이요.
    - id: s-3000-05
      speaker: Jimin
      english: Is there a sign?
      korean: 표지판이 있나요?
    - id: s-3000-06
      speaker: Man
      english: Yes, but it's very small.
      korean: 네, 근데 아주 작아요.
    - id: s-3000-07
      speaker: Man
      english: Look for the green stairs.
      korean: 초록색 계단을 찾으세요.

- id: d-3001
  level: A1
  topic: Getting Around
  title: Hold the elevator
  voices: { Carl: male, Woman: female }
  sentences:
    - id: s-3001-00
      speaker: Carl
      english: Wait, please! Are you going up?
      korean: 잠깐만요! 올라가세요?
      notes:
        - phrase: going up
          meaning: 올라가는
          explanation: 엘리베이터 앞에서는 Going up?이라고만 물어도 돼요.
    - id: s-3001-01
      speaker: Woman
      english: Sorry, this one is going down.
      korean: 아쉽지만 이건 내려가요.

- id: d-3002
  level: A1
  topic: Getting Around
  title: No room for a stroller
  voices: { Anna: female, Driver: male }
  sentences:
    - id: s-3002-00
      speaker: Anna
      english: Does this bus go to Lake Road?
      korean: 이 버스 레이크 로드 가요?
      notes:
        - phrase: Does this bus go to
          meaning: 이 버스 ~에 가요?
          explanation: 타기 전에 목적지만 붙여서 기사에게 확인해요.
    - id: s-3002-01
      speaker: Driver
      english: Yes, but it's very full.
      korean: 네, 근데 사람이 꽉 찼어요.
    - id: s-3002-02
      speaker: Driver
      english: Can you fold your stroller?
      korean: 유모차를 접으실 수 있어요?
      notes:
        - phrase: stroller
          meaning: 유모차
          explanation: 미국에서 쓰는 말이에요. baby car라고는 하지 않아요.
    - id: s-3002-03
      speaker: Anna
      english: My son is sleeping in it.
      korean: 아들이 안에서 자고 있어요.
    - id: s-3002-04
      speaker: Driver
      english: There's another bus right behind me.
      korean: 바로 뒤에 버스가 또 한 대 와요.
      notes:
        - phrase: right behind
          meaning: 바로 뒤에
          explanation: 위치를 나타내는 말 앞의 right는 '바로'라는 뜻이에요.
    - id: s-3002-05
      speaker: Anna
      english: Is that one full, too?
      korean: 그 차도 꽉 찼나요?
    - id: s-3002-06
      speaker: Driver
      english: No, it's almost empty.
      korean: 아뇨, 거의 비었어요.
    - id: s-3002-07
      speaker: Anna
      english: Okay, I can wait for that one.
      korean: 네, 그럼 그 차를 기다릴게요.

- id: d-3003
  level: A1
  topic: Getting Around
  title: Grandma takes the subway
  voices: { Grandma: female, Joey: male }
  sentences:
    - id: s-3003-00
      speaker: Joey
      english: Grandma, here's your subway card.
      korean: 할머니, 여기 지하철 카드요.
    - id: s-3003-01
      speaker: Grandma
      english: Who do I give it to?
      korean: 이걸 누구한테 주면 되니?
    - id: s-3003-02
      speaker: Joey
      english: Nobody. Just tap it here.
      korean: 아무한테도 안 줘요. 그냥 여기 대세요.
      notes:
        - phrase: tap it
          meaning: (카드를) 찍다
          explanation: 교통 카드를 단말기에 살짝 대는 동작이에요.
    - id: s-3003-03
      speaker: Grandma
      english: Oh, the little door is open!
      korean: 어머, 작은 문이 열렸네!
    - id: s-3003-04
      speaker: Joey
      english: Now we go down the stairs.
      korean: 이제 계단으로 내려가요.
    - id: s-3003-05
      speaker: Grandma
      english: Not so fast. My knees hurt.
      korean: 너무 빨리 가지 마라. 무릎이 아프구나.
      notes:
        - phrase: Not so fast
          meaning: 너무 빨리 가지 마
          explanation: 걸음이나 말이 빠른 사람에게 속도를 늦춰 달라고 할 때 써요.
    - id: s-3003-06
      speaker: Joey
      english: Sorry. Let's take the elevator.
      korean: 죄송해요. 엘리베이터 타요.
    - id: s-3003-07
      speaker: Grandma
      english: Which train is ours?
      korean: 어느 게 우리가 탈 열차니?
    - id: s-3003-08
      speaker: Joey
      english: The blue line. Here it comes.
      korean: 파란색 노선이요. 저기 오네요.
      notes:
        - phrase: Here it comes
          meaning: 저기 온다
          explanation: 기다리던 버스나 열차가 보일 때 하는 말이에요.
    - id: s-3003-09
      speaker: Grandma
      english: How many stops is it?
      korean: 몇 정거장이니?
      notes:
        - phrase: How many stops
          meaning: 몇 정거장
          explanation: 지하철도 정거장 수를 셀 때는 보통 stop이라고 해요.
    - id: s-3003-10
      speaker: Joey
      english: Six. We get off at Green Street.
      korean: 여섯이요. 그린 스트리트에서 내려요.
    - id: s-3003-11
      speaker: Grandma
      english: I can't see anything outside.
      korean: 밖에 아무것도 안 보이는구나.
    - id: s-3003-12
      speaker: Joey
      english: We're under the river now.
      korean: 지금 강 밑이에요.
    - id: s-3003-13
      speaker: Grandma
      english: Under the river? Oh, my!
      korean: 강 밑이라고? 세상에!
    - id: s-3003-14
      speaker: Grandma
      english: Joey, that sign says Green Street.
      korean: 조이, 저기 그린 스트리트라고 쓰여 있다.
    - id: s-3003-15
      speaker: Joey
      english: What? Oh, this is our stop!
      korean: 네? 앗, 여기서 내려야 해요!
    - id: s-3003-16
      speaker: Grandma
      english: Put that phone away and follow me.
      korean: 그 휴대폰 집어넣고 날 따라와.

- id: d-3004
  level: A1
  topic: Getting Around
  title: A seat on a full bus
  voices: { Hojin: male, Woman: female }
  sentences:
    - id: s-3004-00
      speaker: Hojin
      english: Please, take my seat.
      korean: 여기 앉으세요.
      notes:
        - phrase: take my seat
          meaning: 제 자리에 앉으세요
          explanation: 자리를 양보할 때는 Sit down보다 이 말이 공손해요.
    - id: s-3004-01
      speaker: Woman
      english: Oh, no, I'm okay.
      korean: 아유, 아니에요, 괜찮아요.
    - id: s-3004-02
      speaker: Hojin
      english: Really, my stop is next.
      korean: 정말 괜찮아요, 다음에 내려요.
      notes:
        - phrase: my stop
          meaning: 내가 내릴 정류장
          explanation: "'내린다'는 동사 없이 This is my stop이라고만 해도 통해요."
    - id: s-3004-03
      speaker: Woman
      english: Well, these bags are heavy. Thank you.
      korean: 사실 짐이 무겁긴 해요. 고마워요.

- id: d-3005
  level: A1
  topic: Getting Around
  title: A taxi to the library
  voices: { Driver: female, Pedro: male }
  sentences:
    - id: s-3005-00
      speaker: Driver
      english: Hi there. Where to?
      korean: 안녕하세요. 어디로 모실까요?
      notes:
        - phrase: Where to
          meaning: 어디로 가세요?
          explanation: 택시 기사가 목적지를 묻는 짧은 말이에요.
    - id: s-3005-01
      speaker: Pedro
      english: The city library, please.
      korean: 시립 도서관이요.
    - id: s-3005-02
      speaker: Driver
      english: The old one or the new one?
      korean: 옛날 도서관이요, 새 도서관이요?
    - id: s-3005-03
      speaker: Pedro
      english: There are two? I don't know.
      korean: 두 개예요? 모르겠는데요.
    - id: s-3005-04
      speaker: Driver
      english: Do you have the address?
      korean: 주소 있으세요?
    - id: s-3005-05
      speaker: Pedro
      english: Yes, it's on Hill Road.
      korean: 네, 힐 로드에 있어요.
      notes:
        - phrase: on Hill Road
          meaning: 힐 로드에
          explanation: 길 이름 앞에는 on, 번지까지 말할 때는 at을 써요.
    - id: s-3005-06
      speaker: Driver
      english: That's the new one.
      korean: 그럼 새 도서관이네요.
    - id: s-3005-07
      speaker: Pedro
      english: Can we get there by four?
      korean: 4시까지 갈 수 있을까요?
      notes:
        - phrase: get there
          meaning: 거기 도착하다
          explanation: 일상 대화에서는 arrive보다 get을 더 많이 써요.
    - id: s-3005-08
      speaker: Driver
      english: Sure. Traffic is light today.
      korean: 그럼요. 오늘은 길이 한산해요.

- id: d-3006
  level: A1
  topic: Getting Around
  title: One way to Boston
  voices: { Clerk: male, Hyeri: female }
  sentences:
    - id: s-3006-00
      speaker: Hyeri
      english: One ticket to Boston, please.
      korean: 보스턴행 한 장 주세요.
    - id: s-3006-01
      speaker: Clerk
      english: One way or round trip?
      korean: 편도요, 왕복이요?
      notes:
        - phrase: round trip
          meaning: 왕복
          explanation: 갔다가 돌아오는 표예요. 편도는 one way예요.
    - id: s-3006-02
      speaker: Hyeri
      english: One way. When's the next train?
      korean: 편도요. 다음 기차가 언제예요?
      notes:
        - phrase: the next train
          meaning: 다음 기차
          explanation: 첫차는 the first train, 막차는 the last train이에요.
    - id: s-3006-03
      speaker: Clerk
      english: At ten fifteen. It's thirty dollars.
      korean: 10시 15분이요. 30달러입니다.
    - id: s-3006-04
      speaker: Hyeri
      english: Here's my card. Where do I go?
      korean: 여기 카드요. 어디로 가면 돼요?
    - id: s-3006-05
      speaker: Clerk
      english: Track four, on your right.
      korean: 오른쪽 4번 승강장이요.
      notes:
        - phrase: Track four
          meaning: 4번 승강장
          explanation: 미국 기차역에서는 타는 곳을 주로 track 번호로 안내해요.
    - id: s-3006-06
      speaker: Hyeri
      english: Do I have time for coffee?
      korean: 커피 살 시간 있을까요?
    - id: s-3006-07
      speaker: Clerk
      english: No, but they sell it on the train.
      korean: 아뇨, 그래도 기차에서 팔아요.
      notes:
        - phrase: on the train
          meaning: 기차 안에서
          explanation: 기차와 버스는 on, 승용차와 택시는 in을 써요.

- id: d-3007
  level: A1
  topic: Getting Around
  title: Seat belts first
  voices: { Mom: female, Max: male }
  sentences:
    - id: s-3007-00
      speaker: Max
      english: Let's go, Mom! We're late!
      korean: 엄마, 가요! 늦었어요!
    - id: s-3007-01
      speaker: Mom
      english: Is your seat belt on?
      korean: 안전벨트 맸니?
      notes:
        - phrase: seat belt
          meaning: 안전벨트
          explanation: 매는 건 put it on, 맨 상태는 it's on이라고 해요.
    - id: s-3007-02
      speaker: Max
      english: No, but school is so close.
      korean: 아뇨, 근데 학교 바로 앞이잖아요.
    - id: s-3007-03
      speaker: Mom
      english: No belt, no ride.
      korean: 벨트 안 매면 안 태워 줘.

- id: d-3008
  level: A1
  topic: Getting Around
  title: The wrong way on the subway
  voices: { Sunwoo: male, Woman: female }
  sentences:
    - id: s-3008-00
      speaker: Sunwoo
      english: Excuse me, is City Hall next?
      korean: 실례지만 다음 역이 시청인가요?
    - id: s-3008-01
      speaker: Woman
      english: No, you're going the wrong way.
      korean: 아뇨, 반대로 가고 계세요.
      notes:
        - phrase: the wrong way
          meaning: 잘못된 방향으로
          explanation: 앞에 to를 붙이지 않고 go 뒤에 바로 써요.
    - id: s-3008-02
      speaker: Sunwoo
      english: Oh no! What do I do?
      korean: 이런! 어떡하죠?
    - id: s-3008-03
      speaker: Woman
      english: Get off at the next station.
      korean: 다음 역에서 내리세요.
      notes:
        - phrase: Get off
          meaning: 내리다
          explanation: 버스와 지하철에서 내릴 때 써요. '게러프'처럼 이어져요.
    - id: s-3008-04
      speaker: Woman
      english: Then go to the other side.
      korean: 그리고 반대편으로 가세요.
    - id: s-3008-05
      speaker: Sunwoo
      english: Do I pay again?
      korean: 요금을 또 내나요?
    - id: s-3008-06
      speaker: Woman
      english: No, just don't go outside.
      korean: 아뇨, 밖으로만 안 나가면 돼요.
    - id: s-3008-07
      speaker: Sunwoo
      english: Okay. Here's the station now.
      korean: 알겠어요. 마침 역이네요.

- id: d-3009
  level: A1
  topic: Getting Around
  title: No change on the bus
  voices: { Driver: male, Lucia: female, Student: male-2 }
  sentences:
    - id: s-3009-00
      speaker: Lucia
      english: How much is the bus?
      korean: 버스 요금이 얼마예요?
    - id: s-3009-01
      speaker: Driver
      english: It's two dollars.
      korean: 2달러요.
    - id: s-3009-02
      speaker: Lucia
      english: I only have a twenty.
      korean: 20달러짜리밖에 없는데요.
      notes:
        - phrase: a twenty
          meaning: 20달러 지폐 한 장
          explanation: 숫자 앞에 a를 붙이면 그 금액의 지폐를 뜻해요.
    - id: s-3009-03
      speaker: Driver
      english: Sorry, I can't give change.
      korean: 죄송하지만 거스름돈은 못 드려요.
      notes:
        - phrase: change
          meaning: 거스름돈
          explanation: 미국 시내버스는 대개 거스름돈을 주지 않아요.
    - id: s-3009-04
      speaker: Student
      english: Here, I have two dollars.
      korean: 여기요, 저한테 2달러 있어요.
    - id: s-3009-05
      speaker: Lucia
      english: Oh, I can't take your money.
      korean: 아유, 그 돈을 어떻게 받아요.
    - id: s-3009-06
      speaker: Student
      english: It's okay. We all want to go home.
      korean: 괜찮아요. 다들 집에 가고 싶잖아요.
    - id: s-3009-07
      speaker: Lucia
      english: Then please take these oranges.
      korean: 그럼 이 오렌지라도 받아요.
    - id: s-3009-08
      speaker: Driver
      english: Okay, everyone, hold on!
      korean: 자, 여러분, 꽉 잡으세요!
      notes:
        - phrase: hold on
          meaning: 꽉 잡다
          explanation: 차 안에서는 손잡이를 잡으라는 뜻, 전화에서는 기다리라는 뜻이에요.

- id: d-3010
  level: A1
  topic: Getting Around
  title: Not from around here
  voices: { Tina: female, Man: male }
  sentences:
    - id: s-3010-00
      speaker: Tina
      english: Is there a post office near here?
      korean: 이 근처에 우체국 있나요?
      notes:
        - phrase: near here
          meaning: 이 근처에
          explanation: here 앞에 from이나 to를 넣지 않아요.
    - id: s-3010-01
      speaker: Man
      english: Sorry, I'm not from here.
      korean: 죄송해요, 제가 여기 사람이 아니라서요.
      notes:
        - phrase: I'm not from here
          meaning: 여기 사람이 아니에요
          explanation: 누가 길을 물었는데 모를 때 쓰기 좋아요.
    - id: s-3010-02
      speaker: Man
      english: But I have a map on my phone.
      korean: 그래도 휴대폰에 지도는 있어요.
    - id: s-3010-03
      speaker: Tina
      english: Oh, look. It's right behind us!
      korean: 어, 보세요. 바로 우리 뒤네요!

- id: d-3011
  level: A1
  topic: Getting Around
  title: A bike for one hour
  voices: { Worker: female, Eric: male }
  sentences:
    - id: s-3011-00
      speaker: Eric
      english: Can I rent a bike here?
      korean: 여기서 자전거 빌릴 수 있나요?
      notes:
        - phrase: rent
          meaning: (돈을 내고) 빌리다
          explanation: 공짜로 빌리는 건 borrow예요.
    - id: s-3011-01
      speaker: Worker
      english: Yes. It's eight dollars an hour.
      korean: 네. 한 시간에 8달러예요.
      notes:
        - phrase: an hour
          meaning: 한 시간에
          explanation: 가격 뒤의 a나 an은 '~당'이라는 뜻이에요.
    - id: s-3011-02
      speaker: Eric
      english: I like the red one.
      korean: 빨간 게 마음에 드네요.
    - id: s-3011-03
      speaker: Worker
      english: That's for children. Try this one.
      korean: 그건 어린이용이에요. 이걸 타 보세요.
    - id: s-3011-04
      speaker: Eric
      english: The seat is too high.
      korean: 안장이 너무 높아요.
    - id: s-3011-05
      speaker: Worker
      english: I can fix that. How's this?
      korean: 맞춰 드릴게요. 이제 어때요?
    - id: s-3011-06
      speaker: Eric
      english: Much better. Where can I ride?
      korean: 훨씬 낫네요. 어디서 타면 돼요?
      notes:
        - phrase: Much better
          meaning: 훨씬 낫다
          explanation: better를 강조할 때는 very가 아니라 much를 써요.
    - id: s-3011-07
      speaker: Worker
      english: Go along the river. There are no cars.
      korean: 강을 따라 가세요. 차가 없어요.
      notes:
        - phrase: along the river
          meaning: 강을 따라
          explanation: 강이나 길처럼 긴 것을 따라갈 때 along을 써요.

- id: d-3012
  level: A1
  topic: Getting Around
  title: Lost on the way to dinner
  voices: { Nina: female, Jae: male }
  sentences:
    - id: s-3012-00
      speaker: Jae
      english: Nina, I think I'm lost.
      korean: 니나, 나 길을 잃은 것 같아.
      notes:
        - phrase: I'm lost
          meaning: 길을 잃었다
          explanation: I lost라고 하면 '졌다'는 뜻이 되니 be동사를 꼭 넣어요.
    - id: s-3012-01
      speaker: Nina
      english: Okay. Where are you now?
      korean: 그래. 지금 어디야?
    - id: s-3012-02
      speaker: Jae
      english: I don't know. That's the problem.
      korean: 몰라. 그게 문제야.
    - id: s-3012-03
      speaker: Nina
      english: What can you see?
      korean: 뭐가 보여?
    - id: s-3012-04
      speaker: Jae
      english: A big tree and a white car.
      korean: 큰 나무랑 하얀 차.
    - id: s-3012-05
      speaker: Nina
      english: That doesn't help. Any stores?
      korean: 그걸로는 몰라. 가게는 없어?
    - id: s-3012-06
      speaker: Jae
      english: There's a bakery on the corner.
      korean: 모퉁이에 빵집이 있어.
      notes:
        - phrase: on the corner
          meaning: 모퉁이에
          explanation: 길모퉁이는 on the corner, 방구석은 in the corner예요.
    - id: s-3012-07
      speaker: Nina
      english: Is it next to a church?
      korean: 교회 옆에 있어?
      notes:
        - phrase: next to
          meaning: ~ 바로 옆에
          explanation: t가 겹쳐서 '넥스투'처럼 한 번만 소리 나요.
    - id: s-3012-08
      speaker: Jae
      english: Yes, it is!
      korean: 응, 맞아!
    - id: s-3012-09
      speaker: Nina
      english: Good, you're very close.
      korean: 좋아, 아주 가까워.
    - id: s-3012-10
      speaker: Nina
      english: Walk past the church and turn right.
      korean: 교회를 지나서 오른쪽으로 돌아.
      notes:
        - phrase: Walk past
          meaning: ~을 지나쳐 걷다
          explanation: 여기서 past는 과거가 아니라 '~을 지나'예요.
    - id: s-3012-11
      speaker: Jae
      english: Okay. Now I see a tall building.
      korean: 응. 이제 높은 건물이 보여.
    - id: s-3012-12
      speaker: Nina
      english: Look up. Can you see me?
      korean: 위를 봐. 나 보여?
    - id: s-3012-13
      speaker: Jae
      english: Yes! You're at the window!
      korean: 응! 창가에 있네!
    - id: s-3012-14
      speaker: Nina
      english: Great. Now go back to the bakery.
      korean: 좋아. 이제 빵집으로 돌아가.
    - id: s-3012-15
      speaker: Jae
      english: What? Why?
      korean: 뭐? 왜?
    - id: s-3012-16
      speaker: Nina
      english: We need bread for dinner.
      korean: 저녁에 먹을 빵이 필요해.

- id: d-3013
  level: A1
  topic: Getting Around
  title: You can't park here
  voices: { Officer: female, Stan: male }
  sentences:
    - id: s-3013-00
      speaker: Officer
      english: Sir, you can't park here.
      korean: 선생님, 여기 주차하시면 안 돼요.
    - id: s-3013-01
      speaker: Stan
      english: It's only for two minutes.
      korean: 딱 2분만요.
    - id: s-3013-02
      speaker: Officer
      english: Sorry, this is a bus stop.
      korean: 죄송하지만 여긴 버스 정류장이에요.
    - id: s-3013-03
      speaker: Stan
      english: Then where can I park?
      korean: 그럼 어디에 대면 돼요?
    - id: s-3013-04
      speaker: Officer
      english: There's a parking lot behind the store.
      korean: 가게 뒤에 주차장이 있어요.
      notes:
        - phrase: parking lot
          meaning: 주차장
          explanation: 야외 주차장이에요. 주차 건물은 parking garage라고 해요.
    - id: s-3013-05
      speaker: Stan
      english: Is it expensive?
      korean: 비싼가요?
    - id: s-3013-06
      speaker: Officer
      english: It's one dollar. A ticket is eighty.
      korean: 1달러예요. 딱지는 80달러고요.
      notes:
        - phrase: A ticket
          meaning: 위반 딱지
          explanation: 표뿐 아니라 교통 위반 고지서도 ticket이에요.
    - id: s-3013-07
      speaker: Stan
      english: I'm moving right now.
      korean: 지금 바로 뺄게요.

- id: d-3014
  level: A1
  topic: Getting Around
  title: Asleep at the last stop
  voices: { Driver: female, Yong: male }
  sentences:
    - id: s-3014-00
      speaker: Driver
      english: Sir, this is the last stop.
      korean: 손님, 종점이에요.
      notes:
        - phrase: the last stop
          meaning: 종점
          explanation: the end of the line이라고도 해요.
    - id: s-3014-01
      speaker: Yong
      english: What? Where am I?
      korean: 네? 여기가 어디예요?
      notes:
        - phrase: Where am I
          meaning: 여기가 어디예요?
          explanation: Where is here가 아니라 '내가 어디 있나'로 물어요.
    - id: s-3014-02
      speaker: Driver
      english: At the beach. We go back in ten minutes.
      korean: 바닷가요. 10분 뒤에 돌아가요.
    - id: s-3014-03
      speaker: Yong
      english: Okay. Can I stay on the bus?
      korean: 그렇군요. 버스에 그냥 있어도 돼요?
    - id: s-3014-04
      speaker: Driver
      english: Sure, stay in your seat.
      korean: 그럼요, 자리에 계세요.

- id: d-3015
  level: A1
  topic: Getting Around
  title: Walk or take the bus
  voices: { Sara: female, Ken: male }
  sentences:
    - id: s-3015-00
      speaker: Sara
      english: Let's walk to the movie theater.
      korean: 영화관까지 걸어가자.
      notes:
        - phrase: walk to
          meaning: ~까지 걸어가다
          explanation: go by walk라고 하지 않고 walk를 동사로 써요.
    - id: s-3015-01
      speaker: Ken
      english: How far is it?
      korean: 얼마나 먼데?
      notes:
        - phrase: How far
          meaning: 얼마나 먼
          explanation: 거리는 How far, 걸리는 시간은 How long으로 물어요.
    - id: s-3015-02
      speaker: Sara
      english: Only one mile.
      korean: 1마일밖에 안 돼.
      notes:
        - phrase: one mile
          meaning: 1마일
          explanation: 약 1.6킬로미터로, 걸어서 20분쯤 걸려요.
    - id: s-3015-03
      speaker: Ken
      english: That's far! Let's take the bus.
      korean: 멀잖아! 버스 타자.
      notes:
        - phrase: take the bus
          meaning: 버스를 타고 가다
          explanation: 교통수단을 이용하는 건 take, 올라타는 동작은 get on이에요.
    - id: s-3015-04
      speaker: Sara
      english: The next bus is in thirty minutes.
      korean: 다음 버스는 30분 뒤야.
    - id: s-3015-05
      speaker: Ken
      english: But these shoes are new.
      korean: 근데 이거 새 신발이란 말이야.
    - id: s-3015-06
      speaker: Sara
      english: Then everyone can see them.
      korean: 그럼 다들 볼 수 있겠네.
    - id: s-3015-07
      speaker: Ken
      english: That's true. Okay, let's walk.
      korean: 그건 그러네. 좋아, 걷자.

- id: d-3016
  level: A1
  topic: Getting Around
  title: The light never changes
  voices: { Duri: female, Man: male }
  sentences:
    - id: s-3016-00
      speaker: Duri
      english: This red light is so long.
      korean: 이 빨간불 정말 기네요.
    - id: s-3016-01
      speaker: Man
      english: You have to push the button.
      korean: 버튼을 누르셔야 해요.
      notes:
        - phrase: push the button
          meaning: 버튼을 누르다
          explanation: 미국에는 버튼을 눌러야 보행 신호가 켜지는 횡단보도가 많아요.
    - id: s-3016-02
      speaker: Duri
      english: Oh, this one?
      korean: 아, 이거요?
    - id: s-3016-03
      speaker: Man
      english: Yes. See? Now we can cross.
      korean: 네. 보셨죠? 이제 건너면 돼요.

- id: d-3017
  level: A1
  topic: Getting Around
  title: Are we there yet?
  voices: { Dad: male, Mom: female, Toby: male-2 }
  sentences:
    - id: s-3017-00
      speaker: Toby
      english: Are we there yet?
      korean: 다 왔어요?
      notes:
        - phrase: Are we there yet
          meaning: 다 왔어요?
          explanation: 차에 탄 아이들이 늘 묻는 말이에요.
    - id: s-3017-01
      speaker: Mom
      english: No, honey. One more hour.
      korean: 아직이야. 한 시간 더 가야 해.
    - id: s-3017-02
      speaker: Toby
      english: Why is the car so slow?
      korean: 차가 왜 이렇게 느려요?
    - id: s-3017-03
      speaker: Mom
      english: There's a lot of traffic today.
      korean: 오늘 차가 많이 막히네.
      notes:
        - phrase: a lot of traffic
          meaning: 많은 교통량
          explanation: traffic은 셀 수 없어서 many나 s를 붙이지 않아요.
    - id: s-3017-04
      speaker: Dad
      english: I know a quick way. Turn here.
      korean: 내가 빠른 길 알아. 여기서 꺾어.
    - id: s-3017-05
      speaker: Mom
      english: The map says go straight.
      korean: 지도에는 직진하라는데.
    - id: s-3017-06
      speaker: Dad
      english: The map is wrong.
      korean: 지도가 틀린 거야.
    - id: s-3017-07
      speaker: Mom
      english: Okay, I'm turning.
      korean: 알았어, 꺾는다.
    - id: s-3017-08
      speaker: Toby
      english: Look, cows!
      korean: 봐요, 소다!
    - id: s-3017-09
      speaker: Mom
      english: Yes, and they're on the road.
      korean: 그래, 그것도 길 위에 있네.
    - id: s-3017-10
      speaker: Dad
      english: Slow down, slow down!
      korean: 속도 줄여, 줄여!
      notes:
        - phrase: Slow down
          meaning: 속도를 줄이다
          explanation: 반대로 속도를 내는 건 speed up이에요.
    - id: s-3017-11
      speaker: Mom
      english: Can we go around them?
      korean: 옆으로 돌아갈 수 있을까?
      notes:
        - phrase: go around
          meaning: 피해서 돌아가다
          explanation: 장애물을 빙 둘러 가는 거예요. 왔던 길로 돌아가는 건 go back이에요.
    - id: s-3017-12
      speaker: Dad
      english: No, there are too many.
      korean: 아니, 너무 많아.
    - id: s-3017-13
      speaker: Toby
      english: I need to go to the bathroom.
      korean: 화장실 가고 싶어요.
    - id: s-3017-14
      speaker: Dad
      english: Can you wait ten minutes?
      korean: 10분만 참을 수 있어?
    - id: s-3017-15
      speaker: Toby
      english: Maybe five.
      korean: 5분쯤은 될 것 같아요.
    - id: s-3017-16
      speaker: Mom
      english: We're going back to the main road.
      korean: 큰길로 돌아간다.
    - id: s-3017-17
      speaker: Dad
      english: Good idea. I love that map.
      korean: 좋은 생각이야. 그 지도 참 좋더라.

- id: d-3018
  level: A1
  topic: Getting Around
  title: A ride in the rain
  voices: { Holly: female, Minsu: male }
  sentences:
    - id: s-3018-00
      speaker: Holly
      english: Minsu! Do you need a ride?
      korean: 민수 씨! 태워 드릴까요?
      notes:
        - phrase: need a ride
          meaning: 차편이 필요하다
          explanation: 차를 태워 주겠다고 제안할 때 가장 흔한 말이에요.
    - id: s-3018-01
      speaker: Minsu
      english: Oh, hi! But I'm all wet.
      korean: 아, 안녕하세요! 근데 저 다 젖었는데요.
    - id: s-3018-02
      speaker: Holly
      english: It's an old car. Get in!
      korean: 낡은 차예요. 타세요!
      notes:
        - phrase: Get in
          meaning: (차에) 타다
          explanation: 승용차에는 get in, 버스에는 get on을 써요.
    - id: s-3018-03
      speaker: Minsu
      english: Thanks. I live near the hospital.
      korean: 고마워요. 저 병원 근처에 살아요.
    - id: s-3018-04
      speaker: Holly
      english: Good, that's on my way.
      korean: 잘됐네요, 가는 길이에요.
      notes:
        - phrase: on my way
          meaning: 내가 가는 길에 있는
          explanation: 돌아가지 않아도 된다며 상대의 부담을 덜어 줄 때 써요.
    - id: s-3018-05
      speaker: Minsu
      english: Where can I put my umbrella?
      korean: 우산은 어디에 둘까요?
    - id: s-3018-06
      speaker: Holly
      english: You have an umbrella?
      korean: 우산이 있었어요?
    - id: s-3018-07
      speaker: Minsu
      english: Yes, but it doesn't open.
      korean: 네, 근데 안 펴져요.

- id: d-3019
  level: A1
  topic: Getting Around
  title: A glove on the train
  voices: { Man: male, Elsa: female }
  sentences:
    - id: s-3019-00
      speaker: Man
      english: Excuse me! Is this your glove?
      korean: 저기요! 이 장갑 그쪽 거예요?
    - id: s-3019-01
      speaker: Elsa
      english: Oh, yes! Thank you so much.
      korean: 아, 네! 정말 고맙습니다.
    - id: s-3019-02
      speaker: Man
      english: Watch out, the doors are closing!
      korean: 조심하세요, 문 닫혀요!
      notes:
        - phrase: Watch out
          meaning: 조심해요
          explanation: 눈앞의 위험을 급하게 알릴 때 외치는 말이에요.

- id: d-3020
  level: A1
  topic: Getting Around
  title: Which exit for the market?
  voices: { Boram: female, Worker: male }
  sentences:
    - id: s-3020-00
      speaker: Boram
      english: Which exit is for the fish market?
      korean: 수산 시장은 몇 번 출구예요?
      notes:
        - phrase: Which exit
          meaning: 어느 출구
          explanation: 정해진 몇 개 중에서 고를 때는 which로 물어요.
    - id: s-3020-01
      speaker: Worker
      english: Exit three, at the end of this hall.
      korean: 3번 출구요, 이 통로 끝에 있어요.
      notes:
        - phrase: at the end of
          meaning: ~의 끝에
          explanation: 복도나 길의 맨 끝을 알려 줄 때 써요.
    - id: s-3020-02
      speaker: Boram
      english: Does it have an elevator?
      korean: 거기 엘리베이터 있나요?
    - id: s-3020-03
      speaker: Boram
      english: I have my baby with me.
      korean: 아기를 데리고 있어서요.
    - id: s-3020-04
      speaker: Worker
      english: No, only stairs. Use exit five.
      korean: 아뇨, 계단뿐이에요. 5번 출구로 가세요.
    - id: s-3020-05
      speaker: Boram
      english: Is the market easy to find from there?
      korean: 거기서 시장 찾기 쉬워요?
    - id: s-3020-06
      speaker: Worker
      english: Very easy. It's across the street.
      korean: 아주 쉬워요. 길 건너에 있어요.
      notes:
        - phrase: across the street
          meaning: 길 건너에
          explanation: across는 '건너편에'이고, 건넌다는 동사는 cross예요.

- id: d-3021
  level: A1
  topic: Getting Around
  title: Where is our car?
  voices: { Rita: female, Joe: male }
  sentences:
    - id: s-3021-00
      speaker: Rita
      english: Joe, where's our car?
      korean: 조, 우리 차 어디 있어?
    - id: s-3021-01
      speaker: Joe
      english: It's on level two. Or three.
      korean: 2층에. 아니면 3층.
      notes:
        - phrase: level two
          meaning: (주차장) 2층
          explanation: 주차 건물의 층은 floor 대신 level이라고 많이 해요.
    - id: s-3021-02
      speaker: Rita
      english: This is three, and it's not here.
      korean: 여기가 3층인데 없잖아.
    - id: s-3021-03
      speaker: Joe
      english: There it is, the gray one!
      korean: 저기 있다, 회색 차!
      notes:
        - phrase: There it is
          meaning: 저기 있다
          explanation: 찾던 것을 발견했을 때 써요. '데어리리즈'처럼 이어져요.
    - id: s-3021-04
      speaker: Rita
      english: That car has a dog in it.
      korean: 저 차엔 개가 타고 있어.
    - id: s-3021-05
      speaker: Joe
      english: Right. We don't have a dog.
      korean: 그러네. 우린 개 없지.
    - id: s-3021-06
      speaker: Rita
      english: Push the button on your key.
      korean: 차 키 버튼 눌러 봐.
    - id: s-3021-07
      speaker: Joe
      english: Listen! I can hear it.
      korean: 들어 봐! 소리 난다.
    - id: s-3021-08
      speaker: Rita
      english: It's on level four. Let's go up.
      korean: 4층에 있네. 올라가자.

- id: d-3022
  level: A1
  topic: Getting Around
  title: Twenty dollars of gas
  voices: { Cashier: male, Ella: female }
  sentences:
    - id: s-3022-00
      speaker: Ella
      english: Twenty dollars on pump six, please.
      korean: 6번 주유기에 20달러요.
      notes:
        - phrase: on pump six
          meaning: 6번 주유기에
          explanation: 미국 주유소에서 현금을 낼 때는 금액과 주유기 번호를 먼저 말해요.
    - id: s-3022-01
      speaker: Cashier
      english: The blue truck? That's pump seven.
      korean: 파란 트럭이요? 거긴 7번이에요.
    - id: s-3022-02
      speaker: Ella
      english: Oh, you're right. Seven, please.
      korean: 아, 그러네요. 7번이요.
    - id: s-3022-03
      speaker: Cashier
      english: Okay, it's ready now.
      korean: 네, 이제 넣으시면 돼요.

- id: d-3023
  level: A1
  topic: Getting Around
  title: To work by boat
  voices: { Greg: male, Yuna: female }
  sentences:
    - id: s-3023-00
      speaker: Greg
      english: How do you get to work?
      korean: 출근은 어떻게 하세요?
      notes:
        - phrase: get to work
          meaning: 출근하다, 직장에 가다
          explanation: 직장이라는 뜻의 work 앞에는 the를 붙이지 않아요.
    - id: s-3023-01
      speaker: Yuna
      english: I come by boat.
      korean: 배 타고 와요.
      notes:
        - phrase: by boat
          meaning: 배로
          explanation: by 뒤의 교통수단에는 a나 the가 없어요.
    - id: s-3023-02
      speaker: Greg
      english: By boat? Every day?
      korean: 배요? 매일요?
    - id: s-3023-03
      speaker: Yuna
      english: Yes, I live on an island.
      korean: 네, 섬에 살거든요.
    - id: s-3023-04
      speaker: Greg
      english: How long does it take?
      korean: 얼마나 걸려요?
      notes:
        - phrase: How long does it take
          meaning: 얼마나 걸려요?
          explanation: 이 take는 시간이 든다는 뜻이에요. 답할 때는 시간만 말해도 돼요.
    - id: s-3023-05
      speaker: Yuna
      english: Twenty minutes. I eat breakfast outside.
      korean: 20분이요. 갑판에서 아침을 먹어요.
    - id: s-3023-06
      speaker: Greg
      english: I sit in my car for an hour.
      korean: 전 차 안에 한 시간을 앉아 있는데.
    - id: s-3023-07
      speaker: Yuna
      english: The house next to mine is for sale.
      korean: 저희 옆집이 매물로 나왔어요.

- id: d-3024
  level: A1
  topic: Getting Around
  title: Getting off a full train
  voices: { Mia: female, Man: male }
  sentences:
    - id: s-3024-00
      speaker: Mia
      english: Excuse me, are you getting off?
      korean: 실례지만 내리세요?
    - id: s-3024-01
      speaker: Man
      english: No, I'm not. Go ahead.
      korean: 아뇨. 먼저 가세요.
      notes:
        - phrase: Go ahead
          meaning: 먼저 가세요
          explanation: 길을 비켜 주거나 차례를 양보할 때 써요.
    - id: s-3024-02
      speaker: Mia
      english: Sorry, your bag is in the way.
      korean: 죄송한데 가방 때문에 못 지나가요.
      notes:
        - phrase: in the way
          meaning: 길을 막고 있는
          explanation: "'가는 길에'라는 뜻의 on the way와 구별하세요."
    - id: s-3024-03
      speaker: Man
      english: Oops. Is that better?
      korean: 앗. 이제 됐나요?

- id: d-3025
  level: A1
  topic: Getting Around
  title: Learning to ride a bike
  voices: { Grandpa: male, Ruby: female }
  sentences:
    - id: s-3025-00
      speaker: Grandpa
      english: Helmet first, Ruby.
      korean: 루비, 헬멧부터 쓰자.
    - id: s-3025-01
      speaker: Ruby
      english: Okay. Grandpa, I'm scared.
      korean: 네. 할아버지, 무서워요.
    - id: s-3025-02
      speaker: Grandpa
      english: Don't worry. I'm holding the bike.
      korean: 걱정 마. 자전거 잡고 있다.
    - id: s-3025-03
      speaker: Ruby
      english: Don't let go!
      korean: 놓지 마세요!
      notes:
        - phrase: let go
          meaning: 손을 놓다
          explanation: "'가자'라는 뜻의 let's go와 헷갈리지 마세요."
    - id: s-3025-04
      speaker: Grandpa
      english: Look at the road, not your feet.
      korean: 발 말고 길을 봐.
    - id: s-3025-05
      speaker: Grandpa
      english: That's it. Keep going!
      korean: 그렇지. 계속 가!
      notes:
        - phrase: Keep going
          meaning: 계속 가
          explanation: keep 뒤에 ing형을 쓰면 멈추지 말라는 뜻이에요.
    - id: s-3025-06
      speaker: Ruby
      english: Are you still there?
      korean: 아직 잡고 계세요?
    - id: s-3025-07
      speaker: Grandpa
      english: No, I'm back here! You're riding!
      korean: 아니, 난 여기 뒤에 있다! 혼자 타고 있어!
    - id: s-3025-08
      speaker: Ruby
      english: Wow! How do I stop?
      korean: 우아! 어떻게 멈춰요?
      notes:
        - phrase: How do I
          meaning: 어떻게 ~해요?
          explanation: 방법을 물을 때는 How to로 시작하지 않고 이렇게 말해요.

- id: d-3026
  level: A1
  topic: Getting Around
  title: No buses on Sunday
  voices: { Woman: female, Ali: male }
  sentences:
    - id: s-3026-00
      speaker: Woman
      english: Are you waiting for the twelve?
      korean: 12번 기다리세요?
      notes:
        - phrase: the twelve
          meaning: 12번 버스
          explanation: 버스 번호 앞에 the만 붙여서 말하기도 해요.
    - id: s-3026-01
      speaker: Ali
      english: Yes. It's very late today.
      korean: 네. 오늘 많이 늦네요.
    - id: s-3026-02
      speaker: Woman
      english: It doesn't run on Sundays.
      korean: 그거 일요일에는 안 다녀요.
      notes:
        - phrase: run
          meaning: 운행하다
          explanation: 버스나 열차가 다닌다고 할 때 run을 써요.
    - id: s-3026-03
      speaker: Ali
      english: Oh no. I have a soccer game.
      korean: 이런. 축구 시합이 있는데요.
    - id: s-3026-04
      speaker: Woman
      english: Where is it?
      korean: 어디서 해요?
    - id: s-3026-05
      speaker: Ali
      english: At West Park, at two.
      korean: 웨스트 공원에서 2시에요.
    - id: s-3026-06
      speaker: Woman
      english: Take the train. It's just one stop.
      korean: 전철 타세요. 한 정거장이에요.
    - id: s-3026-07
      speaker: Ali
      english: Great, I can run to the station.
      korean: 잘됐네요, 역까지 뛰어가면 되겠어요.

- id: d-3027
  level: A1
  topic: Getting Around
  title: Stop at the yellow house
  voices: { Driver: male, June: female }
  sentences:
    - id: s-3027-00
      speaker: Driver
      english: Is this your street?
      korean: 이 길 맞나요?
    - id: s-3027-01
      speaker: June
      english: Yes. Please stop at the yellow house.
      korean: 네. 노란 집 앞에 세워 주세요.
    - id: s-3027-02
      speaker: Driver
      english: Here we are. That's seventeen dollars.
      korean: 다 왔습니다. 17달러예요.
      notes:
        - phrase: Here we are
          meaning: 다 왔어요
          explanation: 목적지에 도착한 순간에 하는 말이에요.
    - id: s-3027-03
      speaker: June
      english: Here's twenty. Keep the change.
      korean: 여기 20달러요. 잔돈은 됐어요.
      notes:
        - phrase: Keep the change
          meaning: 잔돈은 가지세요
          explanation: 거스름돈을 팁으로 줄 때 써요.

- id: d-3028
  level: A1
  topic: Getting Around
  title: The first school bus ride
  voices: { Driver: female, Dad: male, Noah: male-2 }
  sentences:
    - id: s-3028-00
      speaker: Dad
      english: Is this the bus for Oak School?
      korean: 이거 오크 학교 가는 버스인가요?
    - id: s-3028-01
      speaker: Driver
      english: It sure is. Who's this?
      korean: 그럼요. 이 친구는 누구예요?
    - id: s-3028-02
      speaker: Noah
      english: I'm Noah. It's my first day.
      korean: 노아예요. 오늘이 첫날이에요.
    - id: s-3028-03
      speaker: Driver
      english: Hi, Noah. Watch your step.
      korean: 안녕, 노아. 발밑 조심하렴.
      notes:
        - phrase: Watch your step
          meaning: 발밑을 조심하세요
          explanation: 계단이나 턱이 있는 곳에서 듣는 말이에요.
    - id: s-3028-04
      speaker: Noah
      english: Can I sit in the front?
      korean: 앞에 앉아도 돼요?
      notes:
        - phrase: in the front
          meaning: 앞쪽에
          explanation: 차 안의 앞자리예요. in front of the bus는 버스 바깥 앞이에요.
    - id: s-3028-05
      speaker: Driver
      english: Sure, right behind me.
      korean: 그럼, 내 바로 뒤에 앉아.
    - id: s-3028-06
      speaker: Dad
      english: What time does he come back?
      korean: 몇 시에 돌아오나요?
    - id: s-3028-07
      speaker: Driver
      english: At three ten, at this corner.
      korean: 3시 10분에 이 모퉁이로요.
    - id: s-3028-08
      speaker: Noah
      english: Bye, Dad. Don't cry!
      korean: 아빠, 다녀올게요. 울지 마세요!

- id: d-3029
  level: A1
  topic: Getting Around
  title: Finding the dentist's floor
  voices: { Guard: male, Paula: female }
  sentences:
    - id: s-3029-00
      speaker: Paula
      english: Hi, I'm looking for the dentist.
      korean: 안녕하세요, 치과를 찾는데요.
    - id: s-3029-01
      speaker: Guard
      english: It's on the tenth floor.
      korean: 10층이에요.
      notes:
        - phrase: on the tenth floor
          meaning: 10층에
          explanation: 층은 ten이 아니라 순서를 나타내는 tenth로 말해요.
    - id: s-3029-02
      speaker: Paula
      english: Can I take this elevator?
      korean: 이 엘리베이터 타면 되나요?
    - id: s-3029-03
      speaker: Guard
      english: No, that one only goes to five.
      korean: 아뇨, 그건 5층까지만 가요.
    - id: s-3029-04
      speaker: Guard
      english: Use the one on the left.
      korean: 왼쪽 걸 타세요.
    - id: s-3029-05
      speaker: Paula
      english: And after that?
      korean: 그다음에는요?
    - id: s-3029-06
      speaker: Guard
      english: It's the second door on your right.
      korean: 오른쪽 두 번째 문이에요.
      notes:
        - phrase: on your right
          meaning: 오른쪽에
          explanation: 걸어가는 사람을 기준으로 한 오른쪽이에요.
    - id: s-3029-07
      speaker: Paula
      english: Left, ten, right. Got it.
      korean: 왼쪽, 10층, 오른쪽. 알겠어요.
      notes:
        - phrase: Got it
          meaning: 알겠어요
          explanation: 설명을 이해했다는 말이에요. '가릿'처럼 이어서 발음해요.

- id: d-3030
  level: A1
  topic: Getting Around
  title: Two stops away
  voices: { Cole: male, Seri: female }
  sentences:
    - id: s-3030-00
      speaker: Cole
      english: Where are you? The show starts soon.
      korean: 어디야? 공연 곧 시작해.
    - id: s-3030-01
      speaker: Seri
      english: I'm on the bus. I'm almost there.
      korean: 버스 안이야. 거의 다 왔어.
      notes:
        - phrase: almost there
          meaning: 거의 다 온
          explanation: 우리말은 '왔다'지만 영어는 목적지를 가리켜 there라고 해요.
    - id: s-3030-02
      speaker: Cole
      english: You always say that.
      korean: 넌 맨날 그렇게 말하잖아.
    - id: s-3030-03
      speaker: Seri
      english: It's true this time. Two more stops!
      korean: 이번엔 진짜야. 두 정거장 남았어!

- id: d-3031
  level: A1
  topic: Getting Around
  title: A puppy on the train
  voices: { Worker: female, Luke: male }
  sentences:
    - id: s-3031-00
      speaker: Luke
      english: Can I take my dog on the train?
      korean: 기차에 개를 데리고 타도 되나요?
    - id: s-3031-01
      speaker: Worker
      english: Small dogs are okay. How big is he?
      korean: 작은 개는 돼요. 얼마나 큰데요?
    - id: s-3031-02
      speaker: Luke
      english: He's here, in my coat.
      korean: 여기 제 코트 안에 있어요.
    - id: s-3031-03
      speaker: Worker
      english: Oh, he's so cute!
      korean: 어머, 너무 귀여워요!
    - id: s-3031-04
      speaker: Worker
      english: But he has to stay in a bag.
      korean: 그래도 가방 안에 있어야 해요.
      notes:
        - phrase: has to
          meaning: ~해야 한다
          explanation: 규칙을 말할 때 써요. '해스투'처럼 s 소리로 발음해요.
    - id: s-3031-05
      speaker: Luke
      english: I have one. Can he sit next to me?
      korean: 가방 있어요. 옆자리에 앉혀도 돼요?
    - id: s-3031-06
      speaker: Worker
      english: No, keep him under your seat.
      korean: 아뇨, 좌석 밑에 두세요.
      notes:
        - phrase: under your seat
          meaning: 좌석 밑에
          explanation: 기차나 비행기에서 짐 둘 곳을 안내할 때 자주 들려요.
    - id: s-3031-07
      speaker: Luke
      english: Okay. He sleeps all day anyway.
      korean: 네. 어차피 하루 종일 자요.

- id: d-3032
  level: A1
  topic: Getting Around
  title: Walking in the bike lane
  voices: { Rider: female, Tom: male }
  sentences:
    - id: s-3032-00
      speaker: Rider
      english: On your left!
      korean: 왼쪽으로 지나갈게요!
      notes:
        - phrase: On your left
          meaning: 왼쪽으로 지나가요
          explanation: 자전거가 뒤에서 앞지를 때 외쳐요. 왼쪽으로 비키라는 뜻이 아니에요.
    - id: s-3032-01
      speaker: Tom
      english: Oh! Is this only for bikes?
      korean: 앗! 여기 자전거 전용이에요?
    - id: s-3032-02
      speaker: Rider
      english: Yes. People walk on that side.
      korean: 네. 걷는 사람은 저쪽이에요.
    - id: s-3032-03
      speaker: Tom
      english: Sorry, I'm new here.
      korean: 죄송해요, 여기가 처음이라서요.

- id: d-3033
  level: A1
  topic: Getting Around
  title: The map is upside down
  voices: { Ivan: male, Chae: female }
  sentences:
    - id: s-3033-00
      speaker: Ivan
      english: The lake is this way.
      korean: 호수는 이쪽이야.
      notes:
        - phrase: this way
          meaning: 이쪽으로
          explanation: 손으로 방향을 가리키며 말해요. 저쪽은 that way예요.
    - id: s-3033-01
      speaker: Chae
      english: But we're going up a hill.
      korean: 근데 우리 언덕을 올라가고 있잖아.
    - id: s-3033-02
      speaker: Ivan
      english: Look, we're here, and the lake is here.
      korean: 봐, 우리가 여기고 호수가 여기야.
    - id: s-3033-03
      speaker: Chae
      english: Ivan, the map is upside down.
      korean: 이반, 지도가 거꾸로야.
      notes:
        - phrase: upside down
          meaning: 위아래가 뒤집힌
          explanation: 옷의 안팎이 뒤집힌 건 inside out이에요.
    - id: s-3033-04
      speaker: Ivan
      english: Oh. So the lake is behind us.
      korean: 아. 그럼 호수는 우리 뒤네.
    - id: s-3033-05
      speaker: Chae
      english: Yes. Let's turn around.
      korean: 응. 되돌아가자.
      notes:
        - phrase: turn around
          meaning: 뒤로 돌다
          explanation: 걸을 때도 운전할 때도 방향을 반대로 바꿀 때 써요.
    - id: s-3033-06
      speaker: Ivan
      english: Well, now we're going down the hill.
      korean: 뭐, 이제 내리막길이잖아.
    - id: s-3033-07
      speaker: Chae
      english: Give me the map, please.
      korean: 지도 이리 줘.

- id: d-3034
  level: A1
  topic: Getting Around
  title: Who drives home?
  voices: { Beth: female, Raul: male }
  sentences:
    - id: s-3034-00
      speaker: Beth
      english: You look tired. Can you drive?
      korean: 피곤해 보여. 운전할 수 있겠어?
    - id: s-3034-01
      speaker: Raul
      english: I'm fine. It's only twenty miles.
      korean: 괜찮아. 20마일밖에 안 되잖아.
    - id: s-3034-02
      speaker: Beth
      english: Your eyes are closing.
      korean: 눈이 감기고 있는데.
    - id: s-3034-03
      speaker: Beth
      english: Let me drive.
      korean: 내가 운전할게.
      notes:
        - phrase: Let me
          meaning: 내가 ~할게
          explanation: 대신 해 주겠다고 나설 때 뒤에 동사를 붙여요.
    - id: s-3034-04
      speaker: Raul
      english: Okay. Do you know the way?
      korean: 그래. 길 알아?
      notes:
        - phrase: know the way
          meaning: 길을 알다
          explanation: 가는 방법이라는 뜻의 길은 road가 아니라 way예요.
    - id: s-3034-05
      speaker: Beth
      english: Of course. It's my house, too.
      korean: 당연하지. 내 집이기도 하잖아.
    - id: s-3034-06
      speaker: Raul
      english: Right. Here are the keys.
      korean: 그렇지. 여기 차 키.
    - id: s-3034-07
      speaker: Beth
      english: Thanks. You can sleep in the car.
      korean: 고마워. 차에서 자도 돼.

- id: d-3035
  level: A1
  topic: Getting Around
  title: A bridge closed for a race
  voices: { Officer: male, Dina: female }
  sentences:
    - id: s-3035-00
      speaker: Officer
      english: Sorry, this bridge is closed.
      korean: 죄송하지만 이 다리는 통제 중입니다.
    - id: s-3035-01
      speaker: Dina
      english: Why? What's going on?
      korean: 왜요? 무슨 일이에요?
      notes:
        - phrase: What's going on
          meaning: 무슨 일이에요?
          explanation: 지금 벌어지고 있는 상황을 물을 때 써요.
    - id: s-3035-02
      speaker: Officer
      english: There's a big race today.
      korean: 오늘 큰 달리기 대회가 있어요.
    - id: s-3035-03
      speaker: Dina
      english: But I work on the other side.
      korean: 제 직장이 건너편인데요.
    - id: s-3035-04
      speaker: Officer
      english: You can use the north bridge.
      korean: 북쪽 다리로 가시면 돼요.
    - id: s-3035-05
      speaker: Dina
      english: How do I get there?
      korean: 거긴 어떻게 가요?
    - id: s-3035-06
      speaker: Officer
      english: Turn right and follow the orange signs.
      korean: 우회전해서 주황색 표지판을 따라가세요.
      notes:
        - phrase: follow the orange signs
          meaning: 주황색 표지판을 따라가다
          explanation: 미국에서 임시 우회로 표지판은 주황색이에요.
    - id: s-3035-07
      speaker: Dina
      english: Okay. I need to call my office first.
      korean: 네. 먼저 회사에 전화해야겠어요.
